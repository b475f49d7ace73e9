import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { Action } from './action';
import { BackButton } from './BackButton';
import { Button } from './Button';
import { HeaderBar } from './HeaderBar';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';

interface StackScreenProps extends ScreenProps {
  title?: string;
  /** Renders as an icon button if it has an `icon`, and as a text link otherwise. */
  action?: Action;
  backIcon?: IconName;
}

export function StackScreen({
  title,
  action,
  backIcon,
  ...screenProps
}: StackScreenProps): ReactElement {
  return (
    <Screen
      {...screenProps}
      header={
        <HeaderBar
          title={title}
          left={<BackButton icon={backIcon} />}
          right={action && <HeaderAction {...action} />}
        />
      }
    />
  );
}

function HeaderAction({ label, icon, onPress }: Action): ReactElement {
  return icon ? (
    <IconButton icon={icon} accessibilityLabel={label} onPress={onPress} style={styles.action} />
  ) : (
    <Button label={label} variant="plain" onPress={onPress} style={styles.link} />
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not its touch target, with the content's edge.
  action: { marginRight: -spacing.md },
  link: { alignItems: 'flex-end' },
});
