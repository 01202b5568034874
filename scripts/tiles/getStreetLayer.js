// Each rule is [layer, OpenStreetMap key, values]. The first rule that matches wins.
const AREA_RULES = [
  ['water', 'natural', ['water', 'bay']],
  ['water', 'waterway', ['riverbank', 'dock']],
  ['water', 'landuse', ['reservoir', 'basin']],
  ['pitch', 'leisure', ['pitch']],
  ['park', 'leisure', ['park', 'garden', 'golf_course', 'sports_centre', 'stadium']],
  ['park', 'landuse', ['grass', 'forest', 'meadow', 'cemetery', 'recreation_ground']],
  ['park', 'natural', ['wood', 'scrub', 'grassland']],
];

const LINE_RULES = [
  ['majorRoad', 'highway', ['motorway', 'trunk', 'primary', 'secondary']],
  [
    'road',
    'highway',
    ['tertiary', 'motorway_link', 'trunk_link', 'primary_link', 'secondary_link'],
  ],
  ['street', 'highway', ['residential', 'unclassified', 'living_street', 'tertiary_link']],
  ['lane', 'highway', ['service', 'pedestrian', 'track']],
  ['railway', 'railway', ['rail', 'light_rail']],
  ['river', 'waterway', ['river', 'canal', 'stream']],
];

const RULES_BY_GEOMETRY_TYPE = {
  Polygon: AREA_RULES,
  MultiPolygon: AREA_RULES,
  LineString: LINE_RULES,
  MultiLineString: LINE_RULES,
};

/** Returns the layer that draws a GeoJSON feature, or undefined when the map leaves it out. */
export function getStreetLayer({ geometry, properties }) {
  const rules = RULES_BY_GEOMETRY_TYPE[geometry?.type] ?? [];
  return rules.find(([, key, values]) => values.includes(properties?.[key]))?.[0];
}
