export * from './awardResults.js';
export * from './formatPastDate.js';
export * from './voting.js';
