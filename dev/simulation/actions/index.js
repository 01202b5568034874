import { ACCOUNT_ACTIONS } from './accountActions.js';
import { CLIENT_WRITE_ACTIONS } from './clientWriteActions.js';
import { MANAGER_ACTIONS } from './managerActions.js';
import { PLAYER_ACTIONS } from './playerActions.js';

function createJobAction(name, weight) {
  return {
    name,
    weight,
    createRequest: () => ({}),
    execute: ({ functions }) => functions[name].run({}),
  };
}

/**
 * An action is `{ name, weight, createRequest, execute?, isRepeatable? }`. `createRequest(step)`
 * returns `{ userId, data }`, or a falsy value when the action does not apply. Without `execute`,
 * the request goes to the callable `name`.
 */
const ACTIONS = [
  ...PLAYER_ACTIONS,
  ...MANAGER_ACTIONS,
  ...CLIENT_WRITE_ACTIONS,
  ...ACCOUNT_ACTIONS,
  createJobAction('updateMatchStates', 10),
  createJobAction('generateSlots', 2),
];

/** Picks an action that applies to `step`, and returns it with its `userId` and `data`. */
export function pickRequest(step) {
  const requests = ACTIONS.flatMap(action => {
    const request = action.createRequest(step);
    return request ? { isRepeatable: true, ...action, ...request } : [];
  });
  return step.random.pickWeighted(requests);
}
