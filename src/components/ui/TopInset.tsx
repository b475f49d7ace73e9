import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps `children` below the status bar. */
export function TopInset({ children }: { children?: ReactNode }): ReactElement {
  return <View style={{ paddingTop: useSafeAreaInsets().top }}>{children}</View>;
}
