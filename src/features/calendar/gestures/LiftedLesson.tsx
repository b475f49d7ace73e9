import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { Text } from '../../../components/ui';
import { createStyles, motion, radii, spacing } from '../../../theme';
import type { DragPointer } from './useLessonDrag';

const WIDTH = 108;
const HEIGHT = 34;
/** Keeps the label visible above the finger. */
const LIFT_DISTANCE = 40;
const INITIAL_SCALE = 0.5;

interface LiftedLessonProps {
  text: string;
  pointer: SharedValue<DragPointer>;
}

/** The enlarged copy of an entry that follows the finger. Its parent is the viewport. */
export function LiftedLesson({ text, pointer }: LiftedLessonProps): ReactElement {
  const styles = useStyles();
  const maxLeft = useWindowDimensions().width - WIDTH - spacing.xs;
  const liftProgress = useSharedValue(0);
  useEffect(() => liftProgress.set(withSpring(1, motion.spring)), [liftProgress]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x - WIDTH / 2, spacing.xs, maxLeft) },
      { translateY: pointer.get().y - HEIGHT / 2 - LIFT_DISTANCE * liftProgress.get() },
      { scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * liftProgress.get() },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.lesson, positionStyle]}>
      <Text
        variant="smallStrong"
        tone="onPrimary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  lesson: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    height: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
