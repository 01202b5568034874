import { useServices } from '../../../services/ServicesContext';
import { signOutOfFirebase } from '../authApi';

/** Returns `signOut()`. It works offline; the auth listener then clears the account's data. */
export function useSignOut() {
  const { firebase, googleSignIn } = useServices();
  // Google's session only decides whether the account chooser appears, so its failure is ignored.
  return () => Promise.allSettled([signOutOfFirebase(firebase), googleSignIn.signOut()]);
}
