const FIXED_COLORS = {
  accent: '#FFCC00',
  onAccent: '#111111',
  onTurf: '#FFFFFF',
  onTurfMuted: '#E4EFE8',
  turfOverlay: 'rgba(0, 0, 0, 0.4)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceInset: '#F5F7FA',
  skeleton: '#ECEFF3',
  border: '#E5E7EB',
  controlBorder: '#858D99',
  text: '#111111',
  textMuted: '#5F6368',
  accentText: '#7A6200',
  accentTint: '#FFF9D6',
  accentBorder: '#FFE066',
  success: '#15703A',
  successTint: '#E2F8EA',
  warning: '#9A4708',
  warningTint: '#FFEFDC',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  info: '#1565C0',
  infoTint: '#E7F3FD',
};

// Tints are opaque, so that their contrast does not depend on what is behind them.
export const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#000000',
  surface: '#161616',
  surfaceInset: '#222222',
  skeleton: '#262626',
  border: 'rgba(255, 255, 255, 0.12)',
  controlBorder: '#737B85',
  text: '#FFFFFF',
  textMuted: '#A0AAB5',
  accentText: '#FFCC00',
  accentTint: '#2B250D',
  accentBorder: 'rgba(255, 204, 0, 0.35)',
  success: '#2ED573',
  successTint: '#122A1C',
  warning: '#FFA733',
  warningTint: '#2E1F0A',
  danger: '#FF6B60',
  dangerTint: '#321816',
  info: '#64B5F6',
  infoTint: '#152533',
};

/** The foreground and background colour names of each `tone` that a component accepts. */
export const TONES = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  solid: { foreground: 'onAccent', background: 'accent' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceInset' },
  turf: { foreground: 'onTurf', background: 'turfOverlay' },
};
