import {
  getLabelBox,
  projectPosition,
  STREET_ZOOM,
} from '../../src/features/map/tileGrid/index.js';
import { selectLabels } from './selectLabels.js';

const LABELLED_LAYERS = ['majorRoad', 'road', 'street'];
const LABEL_GAP = 8;
const MAX_DEVIATION = 2.5;

function getDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function isStraight(points) {
  const [start, end] = [points[0], points.at(-1)];
  const getCrossProduct = ({ x, y }) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  const limit = MAX_DEVIATION * getDistance(start, end);
  return points.every(point => Math.abs(getCrossProduct(point)) <= limit);
}

/** Returns each straight run of `points` that is at least `length` long, as [start, end]. */
function findStraightRuns(points, length) {
  return points.flatMap((start, startIndex) => {
    const remainingPoints = points.slice(startIndex);
    const endIndex = remainingPoints.findIndex(point => getDistance(start, point) >= length);
    const run = remainingPoints.slice(0, endIndex + 1);
    return endIndex > 0 && isStraight(run) ? [[start, run.at(-1)]] : [];
  });
}

function getCandidates({ geometry, properties: { name: text } }) {
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines
    .map(line => line.map(([lng, lat]) => projectPosition({ lat, lng }, STREET_ZOOM)))
    .flatMap(points => findStraightRuns(points, getLabelBox({ text, angle: 0 }).width))
    .map(([start, end]) => ({
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      text,
      // atan stays within ±90°, so no label is upside down.
      angle: Math.round((Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI),
    }));
}

/** Returns street names along straight stretches, larger roads first, where `isInArea(label)`. */
export function getStreetLabels(features, isInArea) {
  const candidates = LABELLED_LAYERS.flatMap(layer =>
    features
      .filter(({ properties }) => properties.layer === layer && properties.name)
      .flatMap(getCandidates),
  );
  return selectLabels(candidates.filter(isInArea), LABEL_GAP);
}
