export { LOGO_COLORS } from './colors';
export type { Colors, Tone } from './colors';
export { createStyles } from './createStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Theme } from './ThemeProvider';
export { fonts, motion, radii, sizes, spacing, typography } from './tokens';
export type { TextVariant } from './tokens';
export { useIsLargeText } from './useIsLargeText';
