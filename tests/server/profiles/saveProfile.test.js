import { getFirestore } from 'firebase-admin/firestore';
import { createTestUser } from '../../../dev/factories/index.js';
import { readCollection, readDocument } from '../../support/database.js';
import { createJpegBase64 } from '../../support/createJpegBase64.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction } = setUpTestServer();

function saveProfile(user, fields) {
  return callFunction('saveProfile', user, { displayName: 'Nadia Costa', ...fields });
}

function readPhotos(user) {
  return readCollection('profilePhotos', { ownerId: user.id });
}

describe('a new user', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser({ hasProfile: false });
  });

  it('gets the player role, whatever role the input asks for', async () => {
    await saveProfile(user, { role: 'manager' });
    expect((await readDocument(`profiles/${user.id}`)).role).toBe('player');
  });

  it('gets a trimmed displayName and accent-free searchTokens', async () => {
    await saveProfile(user, { displayName: '  Zoé   Li ' });
    expect(await readDocument(`profiles/${user.id}`)).toMatchObject({
      displayName: 'Zoé Li',
      searchTokens: ['z', 'zo', 'zoe', 'l', 'li'],
    });
  });

  it('gets a displayName without the unpaired surrogate of a truncated emoji', async () => {
    await saveProfile(user, { displayName: 'Tom 😀 \ud83d' });
    expect((await readDocument(`profiles/${user.id}`)).displayName).toBe('Tom 😀');
  });

  it.each(['', ' N ', '\u200b\u200b', 'x'.repeat(31)])(
    'is refused displayName %j',
    async displayName => {
      await expectDomainError(saveProfile(user, { displayName }), 'invalid-input', {
        field: 'displayName',
      });
      expect(await readDocument(`profiles/${user.id}`)).toBeNull();
    },
  );

  it('gets no profile when the account is revoked', async () => {
    await getFirestore().doc(`revokedAccounts/${user.id}`).set({ reason: 'deleted' });
    await expectDomainError(saveProfile(user), 'permission-denied');
    expect(await readDocument(`profiles/${user.id}`)).toBeNull();
  });
});

it('keeps role and playedMatchCount on a rename', async () => {
  const user = await createTestUser({ role: 'manager', playedMatchCount: 4 });
  await saveProfile(user);
  expect(await readDocument(`profiles/${user.id}`)).toMatchObject({
    displayName: 'Nadia Costa',
    role: 'manager',
    playedMatchCount: 4,
  });
});

describe('photoBase64', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser();
    await saveProfile(user, { photoBase64: createJpegBase64(100_000) });
  });

  it('replaces the previous photo and points photoUrl at the new one', async () => {
    await saveProfile(user, { photoBase64: createJpegBase64(10) });
    const photos = await readPhotos(user);
    expect(photos.map(photo => photo.bytes.length)).toEqual([10]);
    expect((await readDocument(`profiles/${user.id}`)).photoUrl).toContain(
      `/getProfilePhoto/${photos[0].id}`,
    );
  });

  it('keeps the photo when omitted', async () => {
    await saveProfile(user);
    expect(await readPhotos(user)).toHaveLength(1);
  });

  it('removes the photo when null', async () => {
    await saveProfile(user, { photoBase64: null });
    expect(await readPhotos(user)).toEqual([]);
    expect((await readDocument(`profiles/${user.id}`)).photoUrl).toBeNull();
  });

  it.each([
    ['over 100 kB', createJpegBase64(100_001)],
    ['not a JPEG', Buffer.from('<svg></svg>').toString('base64')],
    ['empty', ''],
  ])('is refused when it is %s', async (_, photoBase64) => {
    await expectDomainError(saveProfile(user, { photoBase64 }), 'invalid-input', {
      field: 'photoBase64',
    });
  });
});
