import { readFile } from 'node:fs/promises';
import { getPorts, HOST, PROJECT_ID } from '../emulators/settings.js';
import { createReadHolder } from './createReadHolder.js';

async function loadRules(content) {
  const response = await fetch(
    `http://${HOST}:${getPorts().firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
  );
  if (!response.ok) {
    throw new Error(`The Firestore emulator rejected the rules: ${await response.text()}`);
  }
}

function createRulesDenying(collectionIds) {
  return `rules_version = '2';
    service cloud.firestore {
      match /databases/{database}/documents/{parent=**}/{collection}/{id} {
        allow read, write: if !(collection in ${JSON.stringify(collectionIds)});
      }
    }`;
}

/** Helpers that put the app in its loading, submitting and error states. */
export function createFaultControls(page) {
  let hasReplacedRules = false;

  return {
    /** Reads of `collectionIds` that start from now on get no answer. */
    holdReads: (...collectionIds) =>
      page.route('**/Listen/channel*', createReadHolder(collectionIds)),

    /** Reads of `collectionIds` fail with permission-denied. */
    failReads(...collectionIds) {
      hasReplacedRules = true;
      return loadRules(createRulesDenying(collectionIds));
    },

    holdCallable: name => page.route(`**/${name}`, () => null),

    /** The callable fails with `details`, such as `{ reason }`, or as a lost connection without. */
    failCallable: (name, details) =>
      page.route(`**/${name}`, route =>
        details
          ? route.fulfill({
              status: 400,
              json: { error: { status: 'FAILED_PRECONDITION', message: details.reason, details } },
            })
          : route.abort(),
      ),

    /** Removes every fault for later requests. */
    async clearFaults() {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      if (hasReplacedRules) {
        hasReplacedRules = false;
        await loadRules(await readFile('firestore.rules', 'utf8'));
      }
    },
  };
}
