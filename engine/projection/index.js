// From a plan to its target and its date.
export * from './dial';
export * from './drawdown';
export * from './milestones';
export * from './obstacles';
export { project, searchFor, targetAt } from './project';
export * from './readings';
export * from './search';
export * from './shift';
export * from './solvers';
export * from './targetParts';
export * from './whatIfs';
export * from './yearTable';

// For the market tests and the rules of time, which take the same plan through other months.
export * from './ledger';
export { needIn, oneOffNeedOf, withTax } from './needs';
export * from './retirement';
export { runOf } from './run';
export { fixedWorthIn, scheduleOf } from './schedule';
export { MARGIN, requiredIn, targetIn } from './target';
