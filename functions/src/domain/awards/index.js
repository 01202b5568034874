export * from './awardResults.js';
export * from './voting.js';
