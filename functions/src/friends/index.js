import { createCallable } from '../core/createCallable.js';
import { respondToFriendRequestSchema, userIdSchema } from '../domain/index.js';
import { removeFriend } from './removeFriend.js';
import { respondToFriendRequest } from './respondToFriendRequest.js';
import { sendFriendRequest } from './sendFriendRequest.js';

export function createFriendFunctions(dependencies) {
  return {
    sendFriendRequest: createCallable(dependencies, {
      schema: userIdSchema,
      handler: sendFriendRequest,
    }),
    respondToFriendRequest: createCallable(dependencies, {
      schema: respondToFriendRequestSchema,
      handler: respondToFriendRequest,
    }),
    removeFriend: createCallable(dependencies, { schema: userIdSchema, handler: removeFriend }),
  };
}
