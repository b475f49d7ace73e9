import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { createStyles, motion, radii, spacing, typography } from '../../../theme';
import type { DragPointer } from './useLessonDrag';

const WIDTH = 112;
const HEIGHT = 48;
const LINE_HEIGHT = typography.caption.lineHeight;
/** Keeps the label visible above the finger. */
const LIFT_DISTANCE = 56;
const INITIAL_SCALE = 0.5;
const TEXT_PROPS = {
  tone: 'onPrimary',
  align: 'center',
  numberOfLines: 1,
  allowFontScaling: false,
} as const;

interface LiftedLessonProps {
  text: string;
  /** The grid's dates by day index. */
  dates: readonly CalendarDate[];
  pointer: SharedValue<DragPointer>;
  targetIndex: DerivedValue<number | null>;
}

/**
 * The enlarged copy of an entry that follows the finger and names the target day. Every caption is
 * drawn once in a clipped column, which the UI thread shifts, so a new target needs no render.
 */
export function LiftedLesson({
  text,
  dates,
  pointer,
  targetIndex,
}: LiftedLessonProps): ReactElement {
  const styles = useStyles();
  const { formatShortDate } = useFormatters();
  const captions = ['Don’t move', ...dates.map(formatShortDate)];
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
  const captionsStyle = useAnimatedStyle(() => {
    const dayIndex = targetIndex.get();
    return { transform: [{ translateY: dayIndex === null ? 0 : -(dayIndex + 1) * LINE_HEIGHT }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.lesson, positionStyle]}>
      <Text {...TEXT_PROPS} variant="smallStrong">
        {text}
      </Text>
      <View style={styles.captionClip}>
        <Animated.View style={[styles.captions, captionsStyle]}>
          {captions.map((caption) => (
            <Text key={caption} {...TEXT_PROPS} variant="caption" style={styles.caption}>
              {caption}
            </Text>
          ))}
        </Animated.View>
      </View>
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
    borderRadius: radii.button,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  captionClip: { height: LINE_HEIGHT, overflow: 'hidden' },
  captions: { position: 'absolute', top: 0, left: 0, right: 0 },
  caption: { height: LINE_HEIGHT },
}));
