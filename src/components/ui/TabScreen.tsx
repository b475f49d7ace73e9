import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import type { Action } from './action';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';
import { Text } from './Text';
import { useToastClearance } from './toastClearance';
import { TopInset } from './TopInset';

interface TabScreenProps extends ScreenProps {
  title: string;
  /** A round icon button beside the title. */
  action?: Required<Action>;
}

export function TabScreen({ title, action, ...screenProps }: TabScreenProps): ReactElement {
  useToastClearance(screenProps.floatingButton || screenProps.footer ? sizes.floatingButton : 0);
  const header = (
    <TopInset>
      <View style={styles.header}>
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        {action && (
          <IconButton
            variant="surface"
            icon={action.icon}
            accessibilityLabel={action.label}
            onPress={action.onPress}
          />
        )}
      </View>
    </TopInset>
  );
  return <Screen {...screenProps} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
