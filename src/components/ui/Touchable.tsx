import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, sizes } from '../../theme';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress'
> {
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The base of every control: a labelled 44-point target that shows the press. The feedback is a
 * static style, because an animated component would add to every mount and render of every control.
 */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: 0.4 },
});
