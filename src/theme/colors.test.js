import { AVATAR_COLORS, TURF_GRADIENTS } from './artworkColors';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const SURFACES = ['background', 'surface', 'surfaceInset', 'accentTint'];
const TEXT_COLORS = ['text', 'textMuted', 'accentText', 'success', 'warning', 'danger', 'info'];
const { turf, ...OPAQUE_TONES } = TONES;

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(foreground => SURFACES.map(background => [foreground, background])),
  ...Object.values(OPAQUE_TONES).map(({ foreground, background }) => [foreground, background]),
  ['onAccent', 'accent'],
  ['background', 'danger'],
];

// WCAG 2 relative luminance of "#RRGGBB".
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  it('has a contrast of at least 4.5 for each text pair', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  it('has a contrast of at least 3 for control outlines', () => {
    expect(getContrastRatio(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

it.each(AVATAR_COLORS)('has a contrast of at least 4.5 for initials on %s', color => {
  expect(getContrastRatio(LIGHT_COLORS.onAccent, color)).toBeGreaterThanOrEqual(4.5);
});

it.each([turf.foreground, 'onTurfMuted', 'accent'])(
  'has a contrast of at least 4.5 for %s on green turf',
  name => {
    const [lightestGreen] = TURF_GRADIENTS[0];
    expect(getContrastRatio(LIGHT_COLORS[name], lightestGreen)).toBeGreaterThanOrEqual(4.5);
  },
);
