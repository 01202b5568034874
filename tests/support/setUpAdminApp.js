import { Agent } from 'node:http';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Points the factories and `database.js` at `projectId` for the calling test file. */
export function setUpAdminApp(projectId) {
  // Node's shared agent would reuse a socket that the Auth emulator closed between two test files.
  const app = initializeApp({ projectId, httpAgent: new Agent({ keepAlive: false }) });

  afterAll(async () => {
    await getFirestore().terminate();
    await deleteApp(app);
  });
}
