import { spawnSync } from 'node:child_process';
import { getApp } from 'firebase-admin/app';
import { createTestUser, seedComplex } from '../dev/factories/index.js';
import { readDocument } from '../tests/support/database.js';
import { setUpTestServer } from '../tests/support/setUpTestServer.js';

setUpTestServer();

function runScript(...commandArguments) {
  return spawnSync(
    process.execPath,
    ['scripts/setManagerRole.js', ...commandArguments, '--project', getApp().options.projectId],
    { encoding: 'utf8', env: process.env },
  );
}

it('grants the manager role by an email in any letter case', async () => {
  const user = await createTestUser();

  expect(runScript('grant', user.email.toUpperCase()).status).toBe(0);
  expect(await readDocument(`profiles/${user.id}`)).toMatchObject({ role: 'manager' });
});

it('revokes the role and reports the complexes left without a manager', async () => {
  const user = await createTestUser({ role: 'manager' });
  await seedComplex({ managerId: user.id });

  expect(runScript('revoke', user.email).stdout).toContain('nobody to manage them: 1');
  expect(await readDocument(`profiles/${user.id}`)).toMatchObject({ role: 'player' });
});

it('exits with 1 for an unknown email', () => {
  expect(runScript('grant', 'unknown@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account has the email unknown@example.com'),
  });
});

it('creates no profile for an account that has none', async () => {
  const user = await createTestUser({ hasProfile: false });

  expect(runScript('grant', user.email).stderr).toContain('has no profile');
  expect(await readDocument(`profiles/${user.id}`)).toBeNull();
});

it('prints the usage for an unknown action', () => {
  expect(runScript('promote', 'sam@example.com').stderr).toContain('Usage:');
});
