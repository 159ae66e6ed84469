// The engine's one entry. docs/model.md defines its words.
export * from './markets';
export * from './plan';
export * from './projection';
export * from './time';
