import { getFirestore } from 'firebase-admin/firestore';

/** Returns the first argument of every handler. Call it per invocation, never at import time. */
export function createContext({ pushGateway, clock }) {
  return { db: getFirestore(), pushGateway, clock };
}
