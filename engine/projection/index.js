// From a plan to its target and its date.
export * from './dial';
export * from './ledger';
export * from './milestones';
export * from './obstacles';
export * from './project';
export * from './readings';
export * from './search';
export * from './shift';
export * from './solvers';
export * from './targetParts';
export * from './whatIfs';

// For the market tests, which run the same plan under other growth.
export { growthYear } from './growth';
export { needsOf } from './needs';
export { fixedWorthIn } from './schedule';
export { allCashOf, firstMonthOf, simulate, stateAt, statesTo, worthOf } from './simulation';
export { stopGoal } from './target';
