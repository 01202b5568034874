/** Makes longitudes continuous across the antimeridian, with the ring's centre within ±180°. */
function unwrapRing(ring) {
  let previousLng = ring[0][0];
  const longitudes = ring.map(([lng]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return previousLng;
  });
  const shift = 360 * Math.round((Math.min(...longitudes) + Math.max(...longitudes)) / 720);
  return ring.map(([, lat], index) => [longitudes[index] - shift, lat]);
}

/** A ring that circles the globe is Antarctica's, and is closed through the south pole. */
function closeRing(ring) {
  const [firstLng, lastLng] = [ring[0][0], ring.at(-1)[0]];
  return firstLng === lastLng ? ring : [...ring, [lastLng, -90], [firstLng, -90], ring[0]];
}

/**
 * Converts the rings of a polygon on the sphere to GeoJSON rings on the plane. On the sphere any
 * ring can come first (Eurasia starts with the Caspian Sea); on the plane the outer ring must.
 */
export function flattenPolygon(rings) {
  return rings
    .map(ring => closeRing(unwrapRing(ring)))
    .sort((first, second) => second.length - first.length);
}
