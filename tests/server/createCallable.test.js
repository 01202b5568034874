import { getFirestore } from 'firebase-admin/firestore';
import { createTestUser } from '../../dev/factories/index.js';
import { createCallable } from '../../functions/src/core/createCallable.js';
import { matchIdSchema } from '../../functions/src/domain/index.js';
import { expectDomainError, setUpTestServer } from '../support/setUpTestServer.js';

const { clock, pushGateway } = setUpTestServer();
const echoInput = createCallable(
  { clock, pushGateway },
  { schema: matchIdSchema, handler: (_, input) => input },
);

function callAs(user, data = { matchId: 'match1' }) {
  return echoInput.run({ auth: user && { uid: user.id }, data });
}

it('passes the handler only the fields of the schema', async () => {
  const input = await callAs(await createTestUser(), { matchId: 'match1', role: 'manager' });
  expect(input).toEqual({ matchId: 'match1' });
});

it.each(['constructor', '__proto__'])('ignores an unknown field named %s', async name => {
  const input = await callAs(await createTestUser(), { matchId: 'match1', [name]: 1 });
  expect(input).toEqual({ matchId: 'match1' });
});

it('rejects a signed-out caller', async () => {
  await expect(callAs(null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('rejects a caller with no profile', async () => {
  await expectDomainError(callAs(await createTestUser({ hasProfile: false })), 'permission-denied');
});

it('rejects a caller whose account is revoked', async () => {
  const user = await createTestUser();
  await getFirestore().doc(`revokedAccounts/${user.id}`).set({ reason: 'disabled' });
  await expectDomainError(callAs(user), 'permission-denied');
});

it.each([undefined, null, 7, 'a/b', '..', '__id__', { a: 1 }])(
  'rejects matchId %j as invalid-input',
  async matchId => {
    await expectDomainError(callAs({ id: 'user1' }, { matchId }), 'invalid-input', {
      field: 'matchId',
    });
  },
);

it.each(['text', 7, []])('rejects data %j as invalid-input', async data => {
  await expectDomainError(callAs({ id: 'user1' }, data), 'invalid-input');
});
