import { REGION } from '@five-side/functions/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** `persistence` stores the Auth session. `name` separates several clients in one process. */
export function createFirebaseClient({ options, persistence, name }) {
  const app = initializeApp(options, name);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
}
