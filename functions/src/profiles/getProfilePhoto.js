import { createIdField } from '../domain/index.js';

const photoIdField = createIdField().required();

/** Serves `/<photoId>`. The id is random and known only to those who can read the profile. */
export async function getProfilePhoto({ db }, request, response) {
  const photoId = request.path.split('/').at(-1);
  const photo = photoIdField.isValidSync(photoId)
    ? await db.doc(`profilePhotos/${photoId}`).get()
    : null;
  if (!photo?.exists) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Cache-Control': 'private, max-age=31536000, immutable',
      'Content-Type': 'image/jpeg',
      'X-Content-Type-Options': 'nosniff',
    })
    .send(photo.get('bytes'));
}
