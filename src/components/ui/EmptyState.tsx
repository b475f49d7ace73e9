import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';
import type { Tone } from '../../theme';
import type { Action } from './action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

/** Centres itself in the space that its parent has left. */
export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.compact]}>
      <IconBadge icon={icon} tone={tone} size={isLargeText ? 64 : 104} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {hint}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} isPill />}
        {secondaryAction && <Button {...secondaryAction} variant="plain" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.lg, paddingHorizontal: 0, paddingVertical: spacing.sm },
  texts: { gap: spacing.sm, maxWidth: 328 },
  actions: { alignItems: 'center', gap: spacing.sm },
});
