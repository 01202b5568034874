import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useSnackbar } from '../components';
import { getErrorMessage, OFFLINE_MESSAGE } from '../errors/getErrorMessage';
import { useServices } from '../services/ServicesContext';
import { selectIsOffline } from '../store/connectivitySlice';

/**
 * Runs `request(firebase, input)` from an Api module. `mutate(input)` is refused offline, ignored
 * while a call is pending, and never rejects. A failure shows a snackbar, unless
 * `onError(error, input)` returns true to say that it has shown the failure itself.
 */
export function useMutation(request, { onSuccess, onError, successMessage } = {}) {
  const { firebase } = useServices();
  const store = useStore();
  const showSnackbar = useSnackbar();
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  async function mutate(input) {
    if (isPendingRef.current) {
      return;
    }
    if (selectIsOffline(store.getState())) {
      showSnackbar(OFFLINE_MESSAGE);
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      const result = await request(firebase, input);
      if (successMessage) {
        showSnackbar(successMessage);
      }
      await onSuccess?.(result, input);
    } catch (error) {
      if (onError?.(error, input) !== true) {
        showSnackbar(getErrorMessage(error));
      }
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { mutate, isPending };
}
