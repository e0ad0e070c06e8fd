export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20 } as const;

export const RADII = { control: 12, card: 16, summaryCard: 20, sheet: 24, pill: 999 } as const;

export const DURATIONS_MS = {
  press: 150,
  indicator: 180,
  sheet: 280,
  toast: 3_400,
  toastWithAction: 8_000,
  celebration: 3_000,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
export const TAB_BAR_HEIGHT = 64;
export const AD_BANNER_HEIGHT = 48;
