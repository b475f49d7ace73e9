import { StyleSheet } from 'react-native';
import { memoizeByObject } from '../../domain/memoize';
import { useTheme } from './ThemeProvider';
import type { Theme } from './ThemeProvider';

/** Returns a hook that returns the current theme's StyleSheet. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByObject((theme: Theme): Styles =>
    StyleSheet.create(buildStyles(theme)),
  );
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
