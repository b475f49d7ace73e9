import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MILLISECONDS_PER_MINUTE } from '../../../domain/dates/time';
import { formatCountdown } from '../../../domain/timer/timerRun';
import type { TimerRun } from '../../../domain/timer/timerRun';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme';
import { useRemainingMs } from './useRemainingMs';

const MAX_DIAMETER = 300;
const STROKE_WIDTH = 14;

export function CountdownRing({ run }: { run: TimerRun }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const remainingMs = useRemainingMs(run);
  const diameter = Math.min(MAX_DIAMETER, width * 0.75, height * 0.34);
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const remainingFraction = remainingMs / (run.lengthMin * MILLISECONDS_PER_MINUTE);
  const isEnding = remainingMs <= run.chimeMin * MILLISECONDS_PER_MINUTE;
  const countdown = formatCountdown(remainingMs);
  const isPaused = run.pausedAt !== null;
  const caption = isPaused ? 'Paused' : `of ${run.lengthMin} min`;
  const runningColor = isEnding ? colors.tones.amber.text : colors.primary;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const fontSize = diameter * (countdown.length > 5 ? 0.21 : 0.25);

  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={`${countdown} left, ${caption}`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.track}>
        <Circle {...circle} stroke={colors.track} />
        <Circle
          {...circle}
          stroke={isPaused ? colors.secondaryText : runningColor}
          strokeLinecap="round"
          strokeDasharray={[circumference * remainingFraction, circumference]}
        />
      </Svg>
      <Text
        variant="display"
        isTabular
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {countdown}
      </Text>
      <Text tone="secondary" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // The rotation starts the arc at the top.
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
