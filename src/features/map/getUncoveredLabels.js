import { areBoxesOverlapping, getLabelBox, VIEWPORT } from './tileGrid';

// On the overview, the marker has a caption above it.
const MARKER_BOX_BY_KIND = {
  street: { x: 0, y: 0, width: 48, height: 48 },
  overview: { x: 0, y: -8, width: 110, height: 84 },
};

const CREDIT_HEIGHT = 20;
const NARROWEST_SCREEN_WIDTH = 320;
const LABEL_GAP = 4;

/**
 * Returns the labels of `scene` that are in view and clear of the marker, the credit and the status
 * bar in `topInset`. `visibleHeight` is the height between the map's insets.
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
  return labels.filter(label => {
    const labelBox = getLabelBox(label);
    const isInView =
      Math.abs(label.x) < NARROWEST_SCREEN_WIDTH / 2 && Math.abs(label.y) < visibleHeight / 2;
    return isInView && !coveredBoxes.some(box => areBoxesOverlapping(labelBox, box, LABEL_GAP));
  });
}
