import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { fonts } from './tokens';

const FONT_SOURCES = {
  [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  ...MaterialIcons.font,
};

/** Returns whether loading has settled. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
