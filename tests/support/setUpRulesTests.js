import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { createId } from '../../dev/factories/index.js';
import { setUpAdminApp } from './setUpAdminApp.js';

/**
 * Loads firestore.rules into an emulator project that belongs to the calling test file. The
 * factories seed that project. `getClientDatabase(user)` is subject to the rules; pass null for a
 * signed-out client.
 */
export function setUpRulesTests() {
  const projectId = `demo-${createId()}`;
  setUpAdminApp(projectId);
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
  });

  return {
    getClientDatabase: user =>
      (user
        ? environment.authenticatedContext(user.id)
        : environment.unauthenticatedContext()
      ).firestore(),
  };
}
