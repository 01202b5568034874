import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';

export function subscribeToUserId({ auth }, listener) {
  return onAuthStateChanged(auth, user => listener(user?.uid ?? null));
}

export function signInWithGoogleToken({ auth }, idToken) {
  return signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
}

export function signOutOfFirebase({ auth }) {
  return signOut(auth);
}

/** After a restart, `currentUser` is null until Auth has restored the session. */
export async function getGoogleDisplayName({ auth }) {
  await auth.authStateReady();
  return auth.currentUser?.displayName ?? '';
}
