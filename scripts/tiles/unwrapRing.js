/**
 * Makes the longitudes of a polygon ring continuous across the antimeridian, so that it can be drawn
 * on a plane. A ring that circles the globe is Antarctica's, and is closed through the south pole.
 */
export function unwrapRing(ring) {
  let previousLng = ring[0][0];
  const points = ring.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
  const [firstLng, lastLng] = [points[0][0], points.at(-1)[0]];
  return firstLng === lastLng ? points : [...points, [lastLng, -90], [firstLng, -90], points[0]];
}
