import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge, Text } from '../../components/ui';
import type { IconName } from '../../components/ui';
import { spacing } from '../../theme';

interface StepIntroProps {
  icon: IconName;
  title: string;
  hint: string;
}

export function StepIntro({ icon, title, hint }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <IconBadge icon={icon} size={64} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
