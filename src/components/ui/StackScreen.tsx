import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { Action } from './action';
import { Button } from './Button';
import { HeaderBar } from './HeaderBar';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';
import { useGoBack } from './useGoBack';

interface StackScreenProps extends ScreenProps {
  title?: string;
  /** Renders as an icon button if it has an `icon`, and as a text link otherwise. */
  action?: Action;
  backIcon?: IconName;
}

export function StackScreen({
  title,
  action,
  backIcon = 'arrow-back',
  ...screenProps
}: StackScreenProps): ReactElement {
  const goBack = useGoBack();
  const backButton = (
    <IconButton icon={backIcon} accessibilityLabel="Back" onPress={goBack} style={styles.back} />
  );
  return (
    <Screen
      {...screenProps}
      header={
        <HeaderBar title={title} left={backButton} right={action && <HeaderAction {...action} />} />
      }
    />
  );
}

function HeaderAction({ label, icon, onPress }: Action): ReactElement {
  return icon ? (
    <IconButton icon={icon} accessibilityLabel={label} onPress={onPress} style={styles.action} />
  ) : (
    <Button label={label} variant="plain" onPress={onPress} />
  );
}

// The negative margins align the glyphs, not their touch targets, with the content's edges.
const styles = StyleSheet.create({
  back: { marginLeft: -spacing.md },
  action: { marginRight: -spacing.md },
});
