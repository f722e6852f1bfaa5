export const RADII = { card: 24, group: 20, button: 16, input: 14, tile: 12, badge: 8, pill: 999 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const GUTTER = 16;

export const HEIGHTS = { button: 52, input: 48, row: 56, rowWithSubtitle: 64, touchTarget: 44 };
