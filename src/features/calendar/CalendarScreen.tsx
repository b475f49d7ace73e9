import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampMonth, getMonthLimits } from '../../../domain/billing/ledger';
import { addMonths, getMonth, getMonthStart } from '../../../domain/dates/calendar';
import type { CalendarDate, Month } from '../../../domain/dates/calendar';
import { listMonthWeeks } from '../../../domain/schedule/monthWeeks';
import { Banner, Chip, IconButton, Screen, Stepper, TopInset } from '../../components/ui';
import { useVisibleStudio } from '../../components/useVisibleStudio';
import type { TeacherTabProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { spacing, useIsLargeText } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import type { MonthPaging } from './gestures/useMonthSwipe';
import { WeekdayHeader } from './grid/WeekdayHeader';
import { MonthView } from './MonthView';
import { ADD_MENU_LABEL, useAddMenu } from './useAddMenu';

const TODAY_LABEL = 'Go to today';

export function CalendarScreen({ navigation }: TeacherTabProps<'Calendar'>): ReactElement {
  const studio = useVisibleStudio();
  const today = useToday();
  const { formatMonth } = useFormatters();
  const { firstWeekday } = useServices().region;
  const isLargeText = useIsLargeText();
  // Null follows today into each new month.
  const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
  const [scrollResetCount, setScrollResetCount] = useState(0);

  const month = clampMonth(selectedMonth ?? getMonth(today), today);
  const weeks = useMemo(
    () => listMonthWeeks(studio, month, firstWeekday),
    [studio, month, firstWeekday],
  );
  const { firstMonth, lastMonth } = getMonthLimits(today);
  const paging: Omit<MonthPaging, 'month'> = {
    hasPrevious: month > firstMonth,
    hasNext: month < lastMonth,
    onStep: (stepCount) => setSelectedMonth(addMonths(month, stepCount)),
  };
  const showAddMenu = useAddMenu(month === getMonth(today) ? today : getMonthStart(month));
  const openDay = useCallback(
    (date: CalendarDate) => navigation.navigate('DayList', { date }),
    [navigation],
  );

  const showToday = useCallback(() => {
    setSelectedMonth(null);
    setScrollResetCount((count) => count + 1);
  }, []);

  const header = (
    <TopInset>
      <View style={styles.header}>
        <Stepper {...paging} title={formatMonth(month)} unit="month" style={styles.stepper} />
        {isLargeText ? (
          <IconButton
            variant="tonal"
            icon="today"
            accessibilityLabel={TODAY_LABEL}
            onPress={showToday}
          />
        ) : (
          <Chip label="Today" accessibilityLabel={TODAY_LABEL} onPress={showToday} />
        )}
        <IconButton
          variant="primary"
          icon="add"
          accessibilityLabel={ADD_MENU_LABEL}
          onPress={showAddMenu}
        />
      </View>
    </TopInset>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <SyncBanner style={styles.banner} />
      {studio.students.size === 0 && (
        <View style={styles.banner}>
          <Banner
            icon="person-add"
            message="Your students’ weekly lessons will appear here."
            action={{ label: 'Add a student', onPress: () => navigation.navigate('StudentForm') }}
          />
        </View>
      )}
      <WeekdayHeader firstWeekday={firstWeekday} />
      <MonthView
        {...paging}
        month={month}
        weeks={weeks}
        scrollResetCount={scrollResetCount}
        onOpenDay={openDay}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  stepper: { flex: 1 },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
