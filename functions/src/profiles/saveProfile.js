import { assertNotRevoked, getAccountReferences } from '../core/activeProfile.js';
import { getFunctionUrl } from '../core/getFunctionUrl.js';
import { runTransaction } from '../core/runTransaction.js';
import { AWARDS, getSearchTokens } from '../domain/index.js';

function getNewProfileFields(userId, now) {
  return {
    id: userId,
    photoUrl: null,
    role: 'player',
    playedMatchCount: 0,
    awardCounts: Object.fromEntries(AWARDS.map(award => [award, 0])),
    createdAt: new Date(now),
  };
}

/** Returns the new `photoUrl`. Each photo gets a new id, so its address can be cached for ever. */
async function replacePhoto({ db, transaction }, userId, photoBase64) {
  const photos = db.collection('profilePhotos');
  const previousPhotos = await transaction.get(photos.where('ownerId', '==', userId).select());
  previousPhotos.forEach(photo => transaction.delete(photo.ref));
  if (photoBase64 === null) {
    return null;
  }
  const reference = photos.doc();
  transaction.create(reference, { ownerId: userId, bytes: Buffer.from(photoBase64, 'base64') });
  return `${getFunctionUrl('getProfilePhoto')}/${reference.id}`;
}

export async function saveProfile({ db, clock, userId }, { displayName, photoBase64 }) {
  const reference = db.doc(`profiles/${userId}`);
  await runTransaction(db, async transaction => {
    const [profile, revocation] = await transaction.getAll(...getAccountReferences(db, userId));
    assertNotRevoked(revocation);
    const fields = { displayName, searchTokens: getSearchTokens(displayName) };
    if (photoBase64 !== undefined) {
      fields.photoUrl = await replacePhoto({ db, transaction }, userId, photoBase64);
    }
    if (profile.exists) {
      transaction.update(reference, fields);
    } else {
      transaction.create(reference, { ...getNewProfileFields(userId, clock.now()), ...fields });
    }
  });
}
