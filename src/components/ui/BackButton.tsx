import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { useGoBack } from './useGoBack';

export function BackButton({ icon = 'arrow-back' }: { icon?: IconName }): ReactElement {
  const goBack = useGoBack();
  return (
    <IconButton icon={icon} accessibilityLabel="Back" onPress={goBack} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not its touch target, with the content's edge.
  button: { marginLeft: -spacing.md },
});
