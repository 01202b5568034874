import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID } from './settings.js';

/** The `options` of a client that talks only to the emulators. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export function connectEmulators({ auth, firestore, functions }, { host, ports }) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
