import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { emulateFontScale } from './fontScale';

const SWITCH_THUMB_SELECTOR = 'div:has(+ input[role="switch"])';

/** react-native-web applies `thumbColor` only to a switch that is off. */
function applySwitchThumbColor(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${SWITCH_THUMB_SELECTOR} { background-color: ${LIGHT_COLORS.switchThumb} !important; }
    @media (prefers-color-scheme: dark) {
      ${SWITCH_THUMB_SELECTOR} { background-color: ${DARK_COLORS.switchThumb} !important; }
    }`;
  document.head.append(style);
}

/** Makes the browser draw the app as a phone does, at the `fontScale` query parameter's text size. */
export function preparePreview(): void {
  const parameter = new URLSearchParams(window.location.search).get('fontScale') ?? '1';
  const fontScale = Number(parameter);
  if (!(fontScale > 0)) {
    throw new Error(`Query parameter fontScale=${parameter} is not a positive number.`);
  }
  emulateFontScale(fontScale);
  applySwitchThumbColor();
}
