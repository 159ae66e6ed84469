// What a person enters: its limits, its calendar, and what it says without any projecting.
export * from './accounts';
export * from './budget';
export * from './calendar';
export * from './events';
export * from './keptPlans';
export * from './levers';
export * from './limits';
export * from './loans';
export * from './money';
export * from './partner';
export * from './text';
export * from './timeline';
