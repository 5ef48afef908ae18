import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { cell: 8, tile: 11, control: 13, card: 16, sheet: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;
export const ICON_TILE_SIZE = 38;
export const CONTROL_HEIGHT = 50;

/** The room above the keyboard for the submit button that follows the focused field. */
export const SUBMIT_BUTTON_CLEARANCE = 110;

export const MAX_FONT_SCALE = 2;

export const CARD_SHADOW = '0 1px 2px rgba(16, 19, 26, 0.06)';

export const typography = {
  timer: { fontSize: 54, lineHeight: 62, fontWeight: '700', letterSpacing: -1 },
  header: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  detailStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  tab: { fontSize: 10, lineHeight: 14, fontWeight: '500', letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
