import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Sets `role` on the profile of the account with `email`, and counts the complexes it manages. */
export async function setRoleByEmail(email, role) {
  const { users } = await getAuth().getUsers([{ email: email.trim().toLowerCase() }]);
  if (users.length === 0) {
    throw new Error(`No account has the email ${email}. The user must sign in once first.`);
  }
  const db = getFirestore();
  const [{ uid }] = users;
  const profile = await db.doc(`profiles/${uid}`).get();
  if (!profile.exists) {
    throw new Error(`The account ${email} has no profile. The user must finish signing up first.`);
  }
  await profile.ref.update({ role });
  const complexes = await db.collection('complexes').where('managerId', '==', uid).count().get();
  return { displayName: profile.get('displayName'), complexCount: complexes.data().count };
}
