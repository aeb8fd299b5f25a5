export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = {
  control: 12,
  card: 16,
  dialog: 20,
  sheet: 24,
  pill: 24,
};

export const MIN_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const SPARKLINE_SIZE = { width: 76, height: 40 };

export const CARD_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.06)';

/** For text in areas that cannot grow: headers and the chart. */
export const CAPPED_FONT_SCALE = 1.3;
/** The most at which four German labels fit a 320-wide phone. */
export const TAB_FONT_SCALE = 1.1;
