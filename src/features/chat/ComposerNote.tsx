import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import type { IconName, TextTone } from '../../components/ui';
import { spacing } from '../../theme';

interface ComposerNoteProps {
  icon: IconName;
  message: string;
  tone?: TextTone;
}

export function ComposerNote({
  icon,
  message,
  tone = 'secondary',
}: ComposerNoteProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} tone={tone} />
      <Text role="alert" aria-live="polite" variant="smallStrong" tone={tone} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
