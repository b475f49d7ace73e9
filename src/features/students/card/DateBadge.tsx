import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayOfMonth, getMonth } from '../../../../domain/dates/calendar';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { radii, sizes, useTheme } from '../../../theme';
import type { Tone } from '../../../theme';

/** Shows the month above the day. Screen readers skip it, so its row's label must state the date. */
export function DateBadge({ date, tone }: { date: CalendarDate; tone: Tone }): ReactElement {
  const { formatMonthName } = useFormatters();
  const backgroundColor = useTheme().colors.tones[tone].fill;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {formatMonthName(getMonth(date), 'short')}
      </Text>
      <Text variant="bodyStrong" tone={tone} allowFontScaling={false} style={styles.day}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  day: { lineHeight: 20 },
});
