import { createNotifyChatMessage } from './notifyChatMessage.js';

export function createChatFunctions(dependencies) {
  return { notifyChatMessage: createNotifyChatMessage(dependencies) };
}
