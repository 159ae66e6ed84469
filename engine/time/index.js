// What becomes of a plan as months pass and balances are saved.
export * from './checkIn';
export * from './fold';
export * from './history';
export * from './records';
export * from './slips';
