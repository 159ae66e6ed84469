// The engine's one entry. docs/model.md defines its words, and says what each topic holds.
export * from './markets';
export * from './plan';
export * from './projection';
export * from './time';
