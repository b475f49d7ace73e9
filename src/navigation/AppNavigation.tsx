import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { LoadingState, OverlayProvider } from '../components/ui';
import { useSession } from '../store/sessionHooks';
import { useTheme } from '../theme';
import type { Theme } from '../theme';
import { createLinkingOptions } from './linking';
import { RootStack } from './RootStack';

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const { primary, background, card, text, divider } = colors;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, primary, background, card, text, border: divider },
  };
}

/** Mounts the navigator once the session is known, so that a launch link finds its route. */
export function AppNavigation({ onReady }: { onReady(): void }): ReactElement {
  const { status } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const [linking] = useState(createLinkingOptions);

  if (status === 'loading') return <LoadingState />;
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={onReady}>
      <OverlayProvider>
        <RootStack status={status} />
      </OverlayProvider>
    </NavigationContainer>
  );
}
