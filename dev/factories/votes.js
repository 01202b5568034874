import { getFirestore } from 'firebase-admin/firestore';
import { AWARDS } from '../../functions/src/domain/index.js';

/**
 * Writes the three votes of `voter` and returns their references. Each award goes to
 * `nomineeByAward[award]`, by default to `nominee`.
 */
export async function seedBallot({
  match,
  voter,
  nominee,
  nomineeByAward = {},
  createdAt = Date.now(),
}) {
  const db = getFirestore();
  const batch = db.batch();
  const references = AWARDS.map(award => {
    const reference = db.doc(`awardVotes/${match.id}_${voter.id}_${award}`);
    batch.set(reference, {
      matchId: match.id,
      voterId: voter.id,
      award,
      nomineeId: (nomineeByAward[award] ?? nominee).id,
      createdAt: new Date(createdAt),
    });
    return reference;
  });
  await batch.commit();
  return references;
}
