import { spawnSync } from 'node:child_process';
import { getApp } from 'firebase-admin/app';
import { createTestUsers } from '../dev/factories/index.js';
import { setUpTestServer } from '../tests/support/setUpTestServer.js';

const { callFunction } = setUpTestServer();

function runModerate(...commandArguments) {
  const { projectId } = getApp().options;
  return spawnSync('node', ['scripts/moderate.js', '--project', projectId, ...commandArguments], {
    encoding: 'utf8',
    env: process.env,
  });
}

it('prints the open reports as JSON', async () => {
  const [reporter, reported] = await createTestUsers(2);
  await callFunction('submitReport', reporter, { userId: reported.id, reason: 'spam' });
  expect(JSON.parse(runModerate('list').stdout)).toMatchObject([
    { reason: 'spam', reported: { userId: reported.id } },
  ]);
});

it('prints the usage and exits with 1 when an argument is missing', () => {
  expect(runModerate('remove-message', 'match1')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('remove-message <matchId> <messageId>'),
  });
});

it('names an unknown option without a stack trace', () => {
  expect(runModerate('list', '--all').stderr).toMatch(/^Unknown option '--all'.*\n$/);
});
