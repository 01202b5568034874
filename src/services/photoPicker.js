import ImageEditor from '@react-native-community/image-editor';
import { launchImageLibrary } from 'react-native-image-picker';

const PHOTO_SIZE = 256;

// Resizing in the picker bounds memory use and drops the photo's GPS tags.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: 4 * PHOTO_SIZE,
  maxHeight: 4 * PHOTO_SIZE,
  quality: 0.9,
};

/** The picker keeps a PNG or GIF in its format, and the server accepts only JPEG. */
async function cropToSquareJpeg({ uri, width, height }) {
  const side = Math.min(width, height);
  const { base64 } = await ImageEditor.cropImage(uri, {
    offset: { x: Math.floor((width - side) / 2), y: Math.floor((height - side) / 2) },
    size: { width: side, height: side },
    displaySize: { width: PHOTO_SIZE, height: PHOTO_SIZE },
    format: 'jpeg',
    quality: 0.8,
    includeBase64: true,
  });
  return base64;
}

export const photoPicker = {
  /** Resolves to a base64 JPEG, or to null when the player cancels. */
  async pickPhoto() {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`);
    }
    return didCancel ? null : cropToSquareJpeg(assets[0]);
  },
};
