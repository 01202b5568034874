/** The awards poster is gold on black in both themes. */
export const POSTER_COLORS = {
  gold: '#FFCC00',
  paleGold: '#F3D77E',
  darkGold: '#A67C00',
  outline: '#4A3D0B',
  backgroundStart: '#352B0A',
  backgroundEnd: '#050504',
  panel: '#14120A',
  text: '#FFFFFF',
  textMuted: '#BDB8A6',
};
