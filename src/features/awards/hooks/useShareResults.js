import { useRef, useState } from 'react';
import { useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { POSTER_IMAGE_SIZE } from '../components/poster/posterMetrics';

/** Captures the view under `posterRef` and opens the share sheet with it. It works offline. */
export function useShareResults(message) {
  const { imageCapture, shareSheet } = useServices();
  const showSnackbar = useSnackbar();
  const posterRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareResults() {
    setIsSharing(true);
    try {
      const imageUri = await imageCapture.capture(posterRef, POSTER_IMAGE_SIZE);
      await shareSheet.share({ message, imageUri });
    } catch {
      showSnackbar("Couldn't share the results. Try again.");
    } finally {
      setIsSharing(false);
    }
  }

  return { posterRef, shareResults, isSharing };
}
