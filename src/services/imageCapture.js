import { captureRef } from 'react-native-view-shot';

export const imageCapture = {
  // A data URI, because Android may put a file in a cache that the share sheet cannot read.
  capture: (viewRef, { width, height }) =>
    captureRef(viewRef, { width, height, sizeUnit: 'px', format: 'png', result: 'data-uri' }),
};
