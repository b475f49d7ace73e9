import { useEffect, useMemo, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Month } from '../../../../domain/dates/calendar';
import { motion } from '../../../theme';

const ACTIVATION_DISTANCE = 12;
const STEP_DISTANCE = 70;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const FOLLOW_RATIO = 0.4;
const SLIDE_DISTANCE = 48;

export interface MonthPaging {
  month: Month;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(stepCount: -1 | 1): void;
}

/** Returns the swipe and the grid's style, which follows the finger and slides each new month in. */
export function useMonthSwipe({ month, hasPrevious, hasNext, onStep }: MonthPaging): {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
} {
  const offset = useSharedValue(0);
  const previousMonth = useRef(month);
  const handleStep = useLatestCallback(onStep);

  useEffect(() => {
    if (month === previousMonth.current) return;
    offset.set(month > previousMonth.current ? SLIDE_DISTANCE : -SLIDE_DISTANCE);
    offset.set(withSpring(0, motion.spring));
    previousMonth.current = month;
  }, [month, offset]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('monthSwipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          const canStep = translationX < 0 ? hasNext : hasPrevious;
          offset.set(translationX * (canStep ? FOLLOW_RATIO : FOLLOW_RATIO / 4));
        })
        .onEnd(({ translationX, velocityX }, isSuccess) => {
          offset.set(withSpring(0, motion.spring));
          const distance = isSuccess ? translationX + velocityX * FLICK_SECONDS : 0;
          if (distance <= -STEP_DISTANCE && hasNext) scheduleOnRN(handleStep, 1);
          if (distance >= STEP_DISTANCE && hasPrevious) scheduleOnRN(handleStep, -1);
        }),
    [offset, hasPrevious, hasNext, handleStep],
  );

  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateX: offset.get() }] }));
  return { gesture, style };
}
