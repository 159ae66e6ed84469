// From a plan to its target and its date.
export * from './dial';
export * from './drawdown';
export * from './ledger';
export * from './milestones';
export * from './obstacles';
export { enteredIn, project, runOf, targetAt } from './project';
export * from './readings';
export * from './search';
export * from './shift';
export * from './solvers';
export * from './targetParts';
export * from './whatIfs';

// For the market tests, which run the same plan under other growth.
export { stopGoal } from './goals';
export { growthYear } from './growth';
export { livingOf, oneOffNeedOf, withTax } from './needs';
export { retirementOf } from './retirement';
export { fixedWorthIn } from './schedule';
export { firstMonthOf, simulate, statesTo } from './simulation';
