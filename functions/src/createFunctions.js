import { createAccountFunctions } from './accounts/index.js';
import { createAwardFunctions } from './awards/index.js';
import { createBookingFunctions } from './booking/index.js';
import { createChatFunctions } from './chat/index.js';
import { createFriendFunctions } from './friends/index.js';
import { createInviteFunctions } from './invites/index.js';
import { createLifecycleFunctions } from './lifecycle/index.js';
import { createManagerFunctions } from './manager/index.js';
import { createMatchFunctions } from './matches/index.js';
import { createModerationFunctions } from './moderation/index.js';
import { createProfileFunctions } from './profiles/index.js';
import { createSlotFunctions } from './slots/index.js';

/** Returns every Cloud Function by name. `dependencies` is `{ pushGateway, clock }`. */
export function createFunctions(dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createAwardFunctions(dependencies),
    ...createBookingFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createFriendFunctions(dependencies),
    ...createInviteFunctions(dependencies),
    ...createLifecycleFunctions(dependencies),
    ...createManagerFunctions(dependencies),
    ...createMatchFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createProfileFunctions(dependencies),
    ...createSlotFunctions(dependencies),
  };
}
