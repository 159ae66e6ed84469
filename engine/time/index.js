// The one owner of time: what becomes of a saved plan as months pass, and as it is changed.
// docs/progress.md has the promise that these rules keep.
export * from './arrivals';
export * from './balances';
export * from './change';
export * from './expected';
export * from './history';
export * from './keptPlans';
export * from './records';
export * from './review';
export * from './slips';
export * from './standing';
