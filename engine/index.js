// The engine's two entry points. The app imports its other parts by file.
export { project } from './projection';
export { solveForAge } from './solvers';
