import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the system's text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
