import { createMarkMatchPlayed } from './markMatchPlayed.js';
import { createUpdateMatchStates } from './updateMatchStates.js';

export function createLifecycleFunctions(dependencies) {
  return {
    markMatchPlayed: createMarkMatchPlayed(dependencies),
    updateMatchStates: createUpdateMatchStates(dependencies),
  };
}
