// The one owner of time: what becomes of a saved plan as months pass, and as it is changed.
// docs/progress.md has the promise that these rules keep.
export * from './balances';
export { newBooks, startingPlanOf } from './books';
export { OTHER } from './carry';
export * from './change';
export { savingMoveOf } from './doubleCounts';
export * from './history';
export * from './keptPlans';
export { arrivedOneOffs, settleOneOffs } from './oneOffs';
export * from './records';
export * from './slips';
export {
  aheadBy,
  expectedBalances,
  hasPast,
  holdsOtherSavings,
  measuredFrom,
  withStanding,
} from './standing';
