const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Returns `byteCount` bytes that start like a JPEG, in Base64. */
export function createJpegBase64(byteCount) {
  return Buffer.concat([JPEG_SIGNATURE], byteCount).toString('base64');
}
