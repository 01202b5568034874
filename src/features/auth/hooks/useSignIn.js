import { useState } from 'react';
import { getErrorMessage } from '../../../errors/getErrorMessage';
import { useMutation } from '../../../hooks/useMutation';
import { useServices } from '../../../services/ServicesContext';
import { signInWithGoogleToken } from '../authApi';

const CANCELLED_MESSAGE = "Sign-in was cancelled. Try again when you're ready.";
const REFUSED_MESSAGE = "We couldn't sign you in with Google. Try again.";

export function useSignIn() {
  const { googleSignIn } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);

  async function requestSignIn(firebase) {
    setErrorMessage(null);
    const idToken = await googleSignIn.signIn();
    if (idToken === null) {
      setErrorMessage(CANCELLED_MESSAGE);
    } else {
      await signInWithGoogleToken(firebase, idToken);
    }
  }

  const { mutate, isPending } = useMutation(requestSignIn, {
    onError(error) {
      setErrorMessage(getErrorMessage(error, REFUSED_MESSAGE));
      return true;
    },
  });
  return { signIn: mutate, isPending, errorMessage };
}
