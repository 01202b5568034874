import { readFile } from 'node:fs/promises';
import { parseCoordinatePair } from '../../functions/src/domain/index.js';
import { InputError } from './InputError.js';

// The space keeps a spreadsheet's "#VALUE!" from being skipped as a comment.
const COMMENT = /#(\s.*)?$/;
const EMPTY_OUTER_CELLS = /^[\s,;]+|[\s,;]+$/g;
const QUOTED_NUMBER = /"(-?[\d.,]+)"/g;

async function readText(path) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  } catch (error) {
    throw new InputError(`Cannot read ${path} as UTF-8 text: ${error.message}`);
  }
}

function parsePosition(text, location) {
  const position = parseCoordinatePair(text);
  if (!position || Math.abs(position.lat) > 90 || Math.abs(position.lng) > 180) {
    throw new InputError(
      `${location}: "${text}" is not a position. Write latitude then longitude, as in "48.8566, 2.3522", and start any other text with "# ".`,
    );
  }
  return position;
}

/** Reads one position a line, in any form that the complex editor accepts. `# ` starts a comment. */
export async function readPositions(path) {
  const lines = (await readText(path))
    .split(/\r\n?|\n/)
    .map(line =>
      line.replace(COMMENT, '').replace(QUOTED_NUMBER, '$1').replace(EMPTY_OUTER_CELLS, ''),
    );
  const positions = lines.flatMap((line, index) =>
    line ? parsePosition(line, `${path}, line ${index + 1}`) : [],
  );
  if (positions.length === 0) {
    throw new InputError(`${path} lists no position.`);
  }
  return positions;
}

function parseJson(text, path) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`${path} is not JSON: ${error.message}. Export the map as GeoJSON.`);
  }
}

function hasValidCoordinates({ geometry }) {
  return (geometry?.coordinates ?? []).flat(Infinity).every(Number.isFinite);
}

export async function readFeatures(path) {
  const collection = parseJson(await readText(path), path);
  if (!Array.isArray(collection?.features)) {
    throw new InputError(`${path} has no "features" array. Export the map as GeoJSON.`);
  }
  const invalidIndex = collection.features.findIndex(feature => !hasValidCoordinates(feature));
  if (invalidIndex >= 0) {
    throw new InputError(
      `${path}: features[${invalidIndex}] has a coordinate that is not a number.`,
    );
  }
  return collection.features;
}
