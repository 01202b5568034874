import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Returns `(firebase, input) => result`, the signature that `useMutation` takes. */
export function defineCallable(name, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  return async (firebase, input = {}) => {
    // The SDK encodes undefined as null, which some callables read as "remove this value".
    const definedEntries = Object.entries(input).filter(([, value]) => value !== undefined);
    const callable = httpsCallable(firebase.functions, name, { timeout: timeoutMs });
    return (await callable(Object.fromEntries(definedEntries))).data;
  };
}
