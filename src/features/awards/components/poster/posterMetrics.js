import { createContext, useContext } from 'react';

export const POSTER_IMAGE_SIZE = { width: 1080, height: 1350 };

/** The poster is laid out in these units, which `PosterScaleContext` converts to points. */
export const POSTER_SIZE = { width: 360, height: 450 };

export const PosterScaleContext = createContext(1);

export function usePosterScale() {
  return useContext(PosterScaleContext);
}
