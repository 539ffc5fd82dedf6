import { Dimensions } from 'react-native';
import { MAX_FONT_SCALE } from './tokens';

/** What the page, a card and a row's mark take from the width. */
const MARGINS = 112;

/** A little over the true width in ems of bold system digits, so a figure's size is known without measuring the text. */
export const emWidth = (figure: string) =>
  [...figure].reduce((sum, letter) => sum + (/[.,\s]/.test(letter) ? 0.3 : /[A-Z%]/.test(letter) ? 0.8 : 0.68), 0);

/** How far large text may grow before one of these figures would break across lines. */
export function largestScale(figures: string, fontSize: number): number {
  const { width, fontScale } = Dimensions.get('window');
  if (fontScale <= 1) return MAX_FONT_SCALE;
  const widest = Math.max(...figures.split(/\s/).map(emWidth)) * fontSize;
  return Math.min(MAX_FONT_SCALE, Math.max(1, (width - MARGINS) / widest));
}
