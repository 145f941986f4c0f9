export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 11, input: 14, card: 18, hero: 20, sheet: 24, pill: 999 } as const;

export const sizes = { gutter: 16, touchTarget: 44, button: 56, maxContentWidth: 560 } as const;
