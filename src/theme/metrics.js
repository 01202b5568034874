export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 };

export const RADII = { slot: 12, control: 14, dateTile: 16, card: 20, sheet: 24, pill: 999 };

export const SIZES = { control: 50, touchTarget: 44, avatarSmall: 30, avatar: 40, avatarLarge: 64 };
