// The engine's four entry points. The app imports its other parts by file.
export { backtest } from './market/backtest';
export { dateRange } from './market/dateRange';
export { project } from './projection';
export { solveForAge } from './solvers';
