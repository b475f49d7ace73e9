import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import type { Colors } from './colors';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    shadows: {
      card: '0 1px 2px rgba(60, 64, 67, 0.14)',
      raised: '0 4px 12px rgba(32, 33, 36, 0.24)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    shadows: { card: '0 1px 2px rgba(0, 0, 0, 0.2)', raised: '0 4px 12px rgba(0, 0, 0, 0.45)' },
  },
};

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  /** Overrides the system's colour scheme for `children`. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
