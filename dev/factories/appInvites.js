import { getFirestore } from 'firebase-admin/firestore';
import { DAY_MS } from '../../functions/src/domain/index.js';
import { createId } from './createId.js';

/** Writes an invite that expires in a day, and returns its code. */
export async function seedAppInvite({
  inviter,
  match,
  code = createId().slice(0, 8).toUpperCase(),
  ...fields
}) {
  await getFirestore()
    .doc(`appInvites/${code}`)
    .set({
      code,
      inviterId: inviter.id,
      matchId: match?.id ?? null,
      acceptedById: null,
      acceptedIds: [],
      createdAt: new Date(),
      expiresAt: new Date(Date.now() + DAY_MS),
      ...fields,
    });
  return code;
}
