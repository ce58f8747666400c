export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { chip: 8, input: 12, row: 14, card: 16, panel: 18, hero: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
