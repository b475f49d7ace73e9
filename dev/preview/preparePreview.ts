import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { emulateFontScale } from './fontScale';

const SWITCH_THUMB_SELECTOR = 'div:has(+ input[role="switch"])';

const PHONE_STYLE_SHEET = `
  /* react-native-web applies thumbColor only to a switch that is off. */
  ${SWITCH_THUMB_SELECTOR} { background-color: ${LIGHT_COLORS.switchThumb} !important; }
  @media (prefers-color-scheme: dark) {
    ${SWITCH_THUMB_SELECTOR} { background-color: ${DARK_COLORS.switchThumb} !important; }
  }
  /* On a phone, a word that is wider than its container breaks instead of widening it. */
  #root [dir='auto'] { overflow-wrap: anywhere; }
  /* On a phone, a multiline input grows with its text. */
  textarea { field-sizing: content; }
`;

/** Makes the browser draw the app as a phone does whose text size setting is `fontScale`. */
export function preparePreview(fontScale: number): void {
  emulateFontScale(fontScale);
  const style = document.createElement('style');
  style.textContent = PHONE_STYLE_SHEET;
  document.head.append(style);
}
