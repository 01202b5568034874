export * from './awards/index.js';
export * from './booking/index.js';
export * from './common/index.js';
export * from './complexes/index.js';
export * from './loyalty/index.js';
export * from './matches/index.js';
export * from './messaging/index.js';
export * from './people/index.js';
