import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { getDayOfMonth, getMonth } from '../../../../domain/dates/calendar';
import type { CalendarDate, Month } from '../../../../domain/dates/calendar';
import type { Formatters } from '../../../../domain/formatters';
import type { CalendarDay, CalendarWeek } from '../../../../domain/schedule/monthWeeks';
import { createStyles, fonts } from '../../../theme';
import { formatLessonCounts } from '../dayText';
import { areEntriesEqual, renderEntries } from './entries';
import { useEntryStyles } from './entryStyles';
import { getWeekHeight, GRID_SIZES } from './gridLayout';

export interface WeekRowProps {
  week: CalendarWeek;
  month: Month;
  today: CalendarDate;
  formatters: Formatters;
  /** Called by screen readers. Touches go through the gesture that covers the whole grid. */
  onOpenDay(date: CalendarDate): void;
}

const DAY_ACTIONS = [{ name: 'activate' }];
const DAY_NUMBER_SIZE = 22;

/** Index keys let a month step update the days' views instead of replacing them. */
export const WeekRow = memo(function WeekRow({
  week,
  month,
  today,
  formatters,
  onOpenDay,
}: WeekRowProps): ReactElement {
  const styles = useStyles();
  const entryStyles = useEntryStyles();

  function renderDay(day: CalendarDay, dayIndex: number): ReactElement {
    const isInMonth = getMonth(day.date) === month;
    const isToday = day.date === today;
    const heading = formatters.formatDayHeading(day.date) + (isToday ? ', today' : '');
    const openDay = (): void => onOpenDay(day.date);
    return (
      <View
        key={dayIndex}
        accessible
        role="button"
        accessibilityLabel={`${heading}, ${formatLessonCounts(day.lessons)}`}
        accessibilityActions={DAY_ACTIONS}
        onAccessibilityAction={openDay}
        onAccessibilityTap={openDay}
        style={[styles.day, !isInMonth && styles.adjacentDay]}
      >
        <NativeText
          allowFontScaling={false}
          style={[styles.number, !isInMonth && styles.adjacentNumber, isToday && styles.today]}
        >
          {getDayOfMonth(day.date)}
        </NativeText>
        {renderEntries(day.lessons, entryStyles, formatters)}
      </View>
    );
  }

  return <View style={[styles.week, { height: getWeekHeight(week) }]}>{week.map(renderDay)}</View>;
}, arePropsEqual);

function arePropsEqual(previous: WeekRowProps, next: WeekRowProps): boolean {
  return (
    previous.month === next.month &&
    previous.today === next.today &&
    previous.formatters === next.formatters &&
    previous.onOpenDay === next.onOpenDay &&
    previous.week.every((day, index) => areDaysEqual(day, next.week[index]))
  );
}

function areDaysEqual(first: CalendarDay, second: CalendarDay | undefined): boolean {
  return first.date === second?.date && areEntriesEqual(first.lessons, second.lessons);
}

const useStyles = createStyles(({ colors }) => ({
  week: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  day: { flex: 1, paddingHorizontal: GRID_SIZES.entryInset },
  adjacentDay: { backgroundColor: colors.background },
  number: {
    alignSelf: 'center',
    width: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    marginVertical: (GRID_SIZES.dayHeaderHeight - DAY_NUMBER_SIZE) / 2,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: DAY_NUMBER_SIZE,
    textAlign: 'center',
    includeFontPadding: false,
  },
  adjacentNumber: { color: colors.secondaryText, fontFamily: fonts.regular },
  today: {
    overflow: 'hidden',
    borderRadius: DAY_NUMBER_SIZE / 2,
    backgroundColor: colors.primary,
    color: colors.onPrimary,
  },
}));
