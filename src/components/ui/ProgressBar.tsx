import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { createStyles, motion, radii } from '../../theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export const ProgressBar = memo(function ProgressBar({
  fraction,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percent}%` as const, motion.spring),
  }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
