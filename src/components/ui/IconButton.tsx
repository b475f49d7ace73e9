import { memo } from 'react';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { TextTone } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'plain' | 'tonal' | 'surface' | 'primary';
  tone?: TextTone;
  /** Takes the height and corners of a `Button`, to stand beside one. */
  isSquare?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memo(function IconButton({
  icon,
  variant = 'plain',
  tone = variant === 'primary' ? 'onPrimary' : 'blue',
  isSquare = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, styles[variant], isSquare && styles.square, style]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} tone={tone} />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  tonal: { backgroundColor: colors.tones.blue.fill },
  surface: { backgroundColor: colors.card, boxShadow: shadows.card },
  primary: { backgroundColor: colors.primary },
  square: { width: 52, height: sizes.control, borderRadius: radii.button },
}));
