export * from './capacity.js';
export * from './getCostShares.js';
export * from './inviteeReminders.js';
export * from './matchGuards.js';
export * from './matchSchemas.js';
export * from './roster.js';
export * from './teams.js';
