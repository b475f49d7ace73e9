import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

/** Stacks, from bottom to top: `children`, sheets, the toast and the action menu. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ActionSheetProvider useNativeDriver={false}>
      <View style={styles.container}>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </View>
    </ActionSheetProvider>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
