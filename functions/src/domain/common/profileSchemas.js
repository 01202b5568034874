import { object, string } from 'yup';
import { createTextField } from './fields.js';
import { LIMITS } from './limits.js';

const MAX_PHOTO_BASE64_LENGTH = Math.ceil(LIMITS.maxPhotoBytes / 3) * 4;
// "/9j/" is the Base64 form of the three bytes that start every JPEG.
const JPEG_BASE64_PATTERN = /^\/9j\/[A-Za-z0-9+/]*={0,2}$/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]/g;
const NAME_TOO_SHORT_MESSAGE = `Enter a name of at least ${LIMITS.minDisplayNameLength} characters.`;

function getDecodedByteCount(base64) {
  return Math.floor((base64.replace(/=/g, '').length * 3) / 4);
}

export const profileSchema = object({
  displayName: createTextField(LIMITS.maxDisplayNameLength)
    .required(NAME_TOO_SHORT_MESSAGE)
    .test(
      'min',
      NAME_TOO_SHORT_MESSAGE,
      name =>
        (name ?? '').replace(INVISIBLE_CHARACTERS, '').trim().length >= LIMITS.minDisplayNameLength,
    ),
  photoBase64: string()
    .strict()
    .nullable()
    .typeError('Choose a JPEG photo.')
    .test(
      'max',
      `Choose a photo of at most ${LIMITS.maxPhotoBytes / 1000} kB.`,
      photo =>
        !photo ||
        (photo.length <= MAX_PHOTO_BASE64_LENGTH &&
          getDecodedByteCount(photo) <= LIMITS.maxPhotoBytes),
    )
    .matches(JPEG_BASE64_PATTERN, 'Choose a JPEG photo.'),
});
