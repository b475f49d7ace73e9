import { DARK_COLORS, LIGHT_COLORS } from './colors';
import type { Colors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG 2 relative luminance of a "#RRGGBB" colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors: Colors) {
  const { text, secondaryText, background, card, track, toast, tones } = colors;
  const pairWith = (textColor: string, fills: readonly string[]) =>
    fills.map((fill) => ({ textColor, fill }));
  const surfaces = [background, card, track, ...colors.headerGradient, ...colors.signInGradient];
  return [
    ...pairWith(text, surfaces),
    ...pairWith(secondaryText, surfaces),
    ...Object.values(tones).flatMap((tone) => pairWith(tone.text, [tone.fill, background, card])),
    ...pairWith(tones.blue.text, colors.signInGradient),
    ...pairWith(colors.onPrimary, [colors.primary, tones.red.text]),
    ...pairWith(toast.text, [toast.fill]),
    ...pairWith(toast.action, [toast.fill]),
  ];
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all text in the %s theme a contrast of at least 4.5', (_scheme, colors) => {
  const failingPairs = listTextPairs(colors).filter(
    ({ textColor, fill }) => getContrast(textColor, fill) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
