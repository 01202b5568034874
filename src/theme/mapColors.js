const LIGHT_MAP_COLORS = {
  land: '#ECEEF1',
  water: '#BBD9F2',
  park: '#D3EAD3',
  pitch: '#A9D9B2',
  railway: '#C3C8D0',
  street: '#FFFFFF',
  road: '#FFFFFF',
  majorRoad: '#FFEFAF',
  border: '#AEB5C0',
  regionBorder: '#D5D9E0',
  label: '#565C66',
};

const DARK_MAP_COLORS = {
  land: '#181B20',
  water: '#132D44',
  park: '#15271C',
  pitch: '#1B4029',
  railway: '#3A3F47',
  street: '#292E36',
  road: '#353C46',
  majorRoad: '#454D5A',
  border: '#4A525F',
  regionBorder: '#292E36',
  label: '#97A1AD',
};

export function getMapColors(isDark) {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
