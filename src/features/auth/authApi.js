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

export function getGoogleDisplayName({ auth }) {
  return auth.currentUser?.displayName ?? '';
}
