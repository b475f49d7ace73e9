import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCountdown } from '../../../domain/timer/timerRun';
import type { TimerRun } from '../../../domain/timer/timerRun';
import { Icon, Text, Touchable, useToastClearance } from '../../components/ui';
import { createStyles, sizes, spacing } from '../../theme';
import { useLesson } from '../lessons/useLesson';
import { useRemainingMs } from './useRemainingMs';
import { useTimerRun } from './useTimerRun';

/** Leads back to the running timer. Renders nothing without one. */
export function TimerBar({ bottomInset = 0 }: { bottomInset?: number }): ReactElement | null {
  const [run] = useTimerRun();
  return run && <RunningTimerBar run={run} bottomInset={bottomInset} />;
}

/** Puts the bar below a stack screen. The bar then covers the bottom inset in place of the screen. */
export function TimerBarLayout({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [run] = useTimerRun();
  const insets = useSafeAreaInsets();
  const hasBar = run !== null;
  const screenInsets = useMemo(
    () => (hasBar ? { ...insets, bottom: 0 } : insets),
    [hasBar, insets],
  );
  return (
    <View style={styles.layout}>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      <TimerBar bottomInset={insets.bottom} />
    </View>
  );
}

function RunningTimerBar({
  run,
  bottomInset,
}: {
  run: TimerRun;
  bottomInset: number;
}): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const lesson = useLesson(run.occurrenceId);
  const countdown = formatCountdown(useRemainingMs(run));
  const isPaused = run.pausedAt !== null;
  useToastClearance(sizes.touchTarget);

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <Touchable
        accessibilityLabel="Back to the timer"
        onPress={() => navigate('Timer', undefined, { pop: true })}
        style={styles.content}
      >
        <Icon name={isPaused ? 'pause' : 'timer'} tone="onPrimary" size={20} />
        <Text
          variant="smallStrong"
          tone="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {lesson?.fullName}
        </Text>
        <Text variant="smallStrong" tone="onPrimary" isTabular maxFontSizeMultiplier={1.3}>
          {isPaused ? `Paused · ${countdown}` : `${countdown} left`}
        </Text>
        <Icon name="expand-less" tone="onPrimary" size={20} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1 },
  bar: { backgroundColor: colors.primary },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
}));
