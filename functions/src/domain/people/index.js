export * from './accountDeletion.js';
export * from './appInvites.js';
export * from './friendships.js';
export * from './inviteCodes.js';
export * from './reports.js';
