import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion, sizes } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress'
> {
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a labelled 44-point target that shows the press. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[styles.target, style, feedbackStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
