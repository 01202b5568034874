export const TURF_GRADIENTS = [
  ['#17643A', '#0A2E1B'],
  ['#1B5A88', '#0C2A44'],
  ['#8C3F22', '#47190B'],
  ['#1D6650', '#0F3A2D'],
  ['#4E429A', '#231B54'],
];

export const AVATAR_COLORS = [
  '#FFD966',
  '#8EDDE3',
  '#9CC9FF',
  '#FFC48C',
  '#8FE3B0',
  '#FFB3A7',
  '#D2BCFF',
  '#F7B9DC',
];

function selectById(options, id) {
  const hash = [...id].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 65_521,
    0,
  );
  return options[hash % options.length];
}

/** Without a `complexId` the turf is green. */
export function getTurfGradient(complexId = '') {
  return selectById(TURF_GRADIENTS, complexId);
}

export function getAvatarColor(userId) {
  return selectById(AVATAR_COLORS, userId);
}
