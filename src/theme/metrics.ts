export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = {
  badge: 8,
  control: 12,
  button: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

/** The smallest height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const DURATION = { sheet: 220, toast: 200, fadeIn: 380 } as const;
