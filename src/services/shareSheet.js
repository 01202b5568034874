import { Platform } from 'react-native';
import Share from 'react-native-share';

const IMAGE_OPTIONS = {
  type: 'image/png',
  // The library adds the extension only on Android.
  filename: Platform.select({ ios: 'five-side.png', android: 'five-side' }),
  // Its Android file provider cannot read the external cache, which is the default.
  useInternalStorage: true,
};

export const shareSheet = {
  /** `imageUri` is a PNG data URI. Resolves on dismissal too. */
  async share({ message, imageUri }) {
    const image = imageUri ? { ...IMAGE_OPTIONS, url: imageUri } : {};
    await Share.open({ message, ...image, failOnCancel: false });
  },
};
