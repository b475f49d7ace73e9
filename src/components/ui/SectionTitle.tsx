import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';
import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  action?: Action;
  /** `group` is the low-emphasis label above a card in a list of cards. */
  variant?: 'heading' | 'group';
}

export function SectionTitle({
  title,
  action,
  variant = 'heading',
}: SectionTitleProps): ReactElement {
  const isGroup = variant === 'group';
  const isStacked = useIsLargeText();
  return (
    <View style={[isStacked ? styles.column : styles.row, isGroup && styles.group]}>
      <Text
        role="heading"
        variant={isGroup ? 'smallStrong' : 'subheading'}
        tone={isGroup ? 'secondary' : 'default'}
        style={!isStacked && styles.title}
      >
        {title}
      </Text>
      {action && (
        <Button {...action} variant="plain" size="small" style={!isStacked && styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'flex-start' },
  group: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  // The touch target overhangs the row, so that an action does not change the row's height.
  action: { marginVertical: -spacing.md },
});
