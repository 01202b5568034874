import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';

export function createGoogleSignIn({ webClientId, iosClientId }) {
  // Android returns an ID token only when webClientId is set.
  GoogleSignin.configure({ webClientId, iosClientId });
  return {
    /** Resolves to the Google ID token, or to null when the player cancels. */
    async signIn() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      return isSuccessResponse(response) ? response.data.idToken : null;
    },
    signOut: () => GoogleSignin.signOut(),
  };
}
