const EARTH_RADIUS_KM = 6371;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two `{ lat, lng }` points, by the haversine formula. */
export function getDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns "Paris · 0.8 km", or `text` alone when `distanceKm` is undefined. */
export function appendDistance(text, distanceKm) {
  if (distanceKm === undefined) {
    return text;
  }
  return `${text} · ${distanceKm.toFixed(distanceKm < 10 ? 1 : 0)}\u00a0km`;
}
