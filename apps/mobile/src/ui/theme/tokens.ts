import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export const radii = { tile: 12, control: 14, group: 16, card: 20, sheet: 24, header: 32 } as const;
export const durations = { press: 100, state: 200, sheet: 300 } as const;

export const MIN_TARGET = 44;
/** Text follows the phone's size up to double, past which an amount would not fit the screen. */
export const MAX_FONT_SCALE = 2;
/** For titles and bars that stay in view, and must leave room for the page. */
export const MAX_BAR_FONT_SCALE = 1.4;
export const COLUMN_WIDTH = 480;

export const font: TextStyle = {
  fontFamily: Platform.select({ web: '-apple-system, BlinkMacSystemFont, Inter, "Segoe UI", Roboto, sans-serif' }),
};

export const typeScale = StyleSheet.create({
  figure: { ...font, fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -1.2 },
  title: { ...font, fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.8 },
  section: { ...font, fontSize: 20, lineHeight: 25, fontWeight: '600', letterSpacing: -0.3 },
  body: { ...font, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  secondary: { ...font, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { ...font, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
});
