// The plan against US markets since 1871.
export * from './backtest';
export * from './dateRange';
export * from './record';
export * from './work';
