import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { connectEmulators } from '../../dev/emulators/connectEmulators.js';
import { FIREBASE_OPTIONS, getPorts, HOST } from '../../dev/emulators/settings.js';
import { createId } from '../../dev/factories/index.js';
import { createFakeIdToken } from '../../dev/fakes/createFakeIdToken.js';
import { signInWithGoogleToken } from '../../src/features/auth/authApi.js';
import { createFirebaseClient } from '../../src/services/createFirebaseClient.js';

/** Returns a Firebase client on the emulators, signed in as `user` unless that is null. */
export async function createTestClient(
  user,
  { ports = getPorts(), projectId = FIREBASE_OPTIONS.projectId } = {},
) {
  const firebase = createFirebaseClient({
    options: { ...FIREBASE_OPTIONS, projectId },
    persistence: inMemoryPersistence,
    name: createId(),
  });
  connectEmulators(firebase, { host: HOST, ports });
  if (user) {
    await signInWithGoogleToken(firebase, createFakeIdToken(user));
  }
  return firebase;
}

export async function closeTestClient({ app, firestore }) {
  await terminate(firestore);
  await deleteApp(app);
}
