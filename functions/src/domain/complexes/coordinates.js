const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const MINUTES_AND_SECONDS = String.raw`(?:(${DECIMAL})\s*['′’]\s*(?:(${DECIMAL})\s*["″”])?)?`;
const ANGLE = new RegExp(
  String.raw`^([+\-−–])?(${DECIMAL})\s*(?:°\s*${MINUTES_AND_SECONDS})?\s*([NSEW])?$`,
  'i',
);
const MAP_LINK_POSITION = /[@=:](-?\d+\.\d+),(-?\d+\.\d+)/;
const PAIR_SEPARATOR = /\s*[,;]\s*|\s+/g;

/** About 10 cm on the ground. */
export function roundCoordinate(degrees) {
  return Number(degrees.toFixed(6));
}

/** Parses one angle ("48,8566", "56.11° W", `48°51'23.8"N`) into degrees, or returns null. */
export function parseCoordinate(text) {
  const angle = text.trim().match(ANGLE);
  if (!angle) {
    return null;
  }
  const [, sign = '+', degrees, minutes = '0', seconds = '0', hemisphere = 'N'] = angle;
  const magnitude = [degrees, minutes, seconds].reduce(
    (sum, part, index) => sum + Number(part.replace(',', '.')) / 60 ** index,
    0,
  );
  const isNegative = sign !== '+' || /[SW]/i.test(hemisphere);
  return roundCoordinate(isNegative ? -magnitude : magnitude);
}

/**
 * Parses a pasted pair or map link into `{ lat, lng }`. Returns null for any other text,
 * including a single angle with a decimal comma ("48,8566").
 */
export function parseCoordinatePair(text) {
  const pairText = text.match(MAP_LINK_POSITION)?.slice(1).join(' ') ?? text.replace(/[()]/g, '');
  if (parseCoordinate(pairText) !== null) {
    return null;
  }
  const positions = [...pairText.matchAll(PAIR_SEPARATOR)].map(separator => ({
    lat: parseCoordinate(pairText.slice(0, separator.index)),
    lng: parseCoordinate(pairText.slice(separator.index + separator[0].length)),
  }));
  return positions.find(({ lat, lng }) => lat !== null && lng !== null) ?? null;
}
