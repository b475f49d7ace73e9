import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listWeekdays } from '../../../../domain/dates/calendar';
import type { Weekday } from '../../../../domain/dates/calendar';
import { Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { createStyles } from '../../../theme';

/** Hidden from screen readers, because each day's label names its weekday. */
export const WeekdayHeader = memo(function WeekdayHeader({
  firstWeekday,
}: {
  firstWeekday: Weekday;
}): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const weekdays = listWeekdays(firstWeekday);
  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="captionStrong"
          tone="secondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {formatWeekday(weekday, 'short')}
        </Text>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  weekday: { flex: 1 },
}));
