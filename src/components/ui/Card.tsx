import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { SectionTitle } from './SectionTitle';
import type { Action } from './action';
import { Touchable } from './Touchable';

type CardProps = {
  title?: string;
  /** A link beside `title`. */
  action?: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & (
  | { onPress?: undefined; accessibilityLabel?: string }
  | { onPress: (() => void) | undefined; accessibilityLabel: string }
);

export function Card(props: CardProps): ReactElement {
  const styles = useStyles();
  const { title, action, children } = props;
  const style = [styles.card, props.style];
  const content = (
    <>
      {title !== undefined && <SectionTitle title={title} action={action} />}
      {children}
    </>
  );

  return props.onPress ? (
    <Touchable accessibilityLabel={props.accessibilityLabel} onPress={props.onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible={props.accessibilityLabel !== undefined}
      accessibilityLabel={props.accessibilityLabel}
      style={style}
    >
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
