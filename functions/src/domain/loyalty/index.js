export * from './freeGames.js';
