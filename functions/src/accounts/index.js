import { object } from 'yup';
import { createCallable } from '../core/createCallable.js';
import { deleteAccount } from './deleteAccount.js';

export function createAccountFunctions(dependencies) {
  return {
    deleteAccount: createCallable(dependencies, {
      schema: object(),
      handler: deleteAccount,
      requiresProfile: false,
      options: { timeoutSeconds: 300 },
    }),
  };
}
