export * from './complexes.js';
export * from './createId.js';
export * from './matches.js';
export * from './messages.js';
export * from './people.js';
