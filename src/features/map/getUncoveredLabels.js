import { areBoxesOverlapping, getLabelBox, VIEWPORT } from './tileGrid';

// On the overview, the marker has a caption above it.
const MARKER_BOX_BY_KIND = {
  street: { x: 0, y: 0, width: 48, height: 48 },
  overview: { x: 0, y: -8, width: 110, height: 84 },
};

const CREDIT_HEIGHT = 20;

/**
 * Returns the labels of `scene` that are clear of the marker, of the credit at the bottom right,
 * and of the status bar in `topInset`. `visibleHeight` is the height between the map's insets.
 */
export function getUncoveredLabels({ kind, labels }, { visibleHeight, topInset }) {
  const { width } = VIEWPORT;
  const coveredBoxes = [
    MARKER_BOX_BY_KIND[kind],
    {
      x: width / 4,
      y: (visibleHeight - CREDIT_HEIGHT) / 2,
      width: width / 2,
      height: CREDIT_HEIGHT,
    },
    { x: 0, y: -(visibleHeight + topInset) / 2, width, height: topInset },
  ];
  return labels.filter(
    label => !coveredBoxes.some(box => areBoxesOverlapping(getLabelBox(label), box)),
  );
}
