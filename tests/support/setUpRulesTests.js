import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { createId } from '../../dev/factories/index.js';

/**
 * Loads firestore.rules into an emulator project that belongs to the calling test file. The
 * factories seed that project. `getClientDatabase(user)` is subject to the rules; pass null for a
 * signed-out client.
 */
export function setUpRulesTests() {
  const projectId = `demo-${createId()}`;
  const app = initializeApp({ projectId });
  let environment;

  beforeAll(async () => {
    // The SDK logs each denied write, which these tests cause on purpose.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });

  afterAll(async () => {
    await environment.cleanup();
    await getFirestore().terminate();
    await deleteApp(app);
  });

  return {
    getClientDatabase: user =>
      (user
        ? environment.authenticatedContext(user.id)
        : environment.unauthenticatedContext()
      ).firestore(),
  };
}
