export * from './chat.js';
export * from './reminders.js';
