// Colours are keys of `getMapColors`. Layers are listed bottom first; one with a `width`, in
// pixels, is stroked and any other is filled.
export const MAP_STYLE_BY_KIND = {
  street: {
    background: 'land',
    credit: '© OpenStreetMap contributors',
    layers: [
      { name: 'park', color: 'park' },
      { name: 'pitch', color: 'pitch' },
      { name: 'water', color: 'water' },
      { name: 'river', color: 'water', width: 3 },
      { name: 'railway', color: 'railway', width: 1 },
      { name: 'lane', color: 'street', width: 1.5 },
      { name: 'street', color: 'street', width: 4 },
      { name: 'road', color: 'road', width: 6 },
      { name: 'majorRoad', color: 'majorRoad', width: 8 },
    ],
  },
  overview: {
    background: 'water',
    credit: 'Natural Earth · GeoNames',
    layers: [
      { name: 'land', color: 'land' },
      { name: 'water', color: 'water' },
      { name: 'river', color: 'water', width: 1 },
      { name: 'regionBorder', color: 'regionBorder', width: 1 },
      { name: 'border', color: 'border', width: 1 },
    ],
  },
};
