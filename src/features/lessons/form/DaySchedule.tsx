import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LessonTime } from '../../../../domain/edits/lessonCommands';
import { listDayLessons } from '../../../../domain/schedule/lessons';
import { findOverlappingLessons } from '../../../../domain/schedule/overlaps';
import { Card, SectionTitle, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useStudio } from '../../../store/studioHooks';
import { spacing } from '../../../theme';
import { OverlapBanner } from '../OverlapBanner';

interface DayScheduleProps {
  time: LessonTime;
  /** The lesson that is being placed at `time`. */
  occurrenceId: string;
}

/** Warns when `time` overlaps another lesson, and lists that day's lessons to choose a gap. */
export function DaySchedule({ time, occurrenceId }: DayScheduleProps): ReactElement {
  const studio = useStudio();
  const formatters = useFormatters();
  const overlaps = findOverlappingLessons(studio, { ...time, actualDate: time.date }, occurrenceId);
  const lessons = listDayLessons(studio, time.date).filter(
    ({ id, status }) => id !== occurrenceId && status !== 'cancelled',
  );

  return (
    <>
      <OverlapBanner overlaps={overlaps} />
      <SectionTitle variant="group" title={`Also on ${formatters.formatDayHeading(time.date)}`} />
      <Card>
        {lessons.map(({ id, fullName, startTime, lengthMin }) => {
          const isOverlapping = overlaps.some((overlap) => overlap.id === id);
          return (
            <View key={id} accessible style={styles.row}>
              <Text
                variant="smallStrong"
                tone={isOverlapping ? 'amber' : 'default'}
                style={styles.name}
              >
                {fullName}
              </Text>
              <Text variant="small" tone={isOverlapping ? 'amber' : 'secondary'} isTabular>
                {formatters.formatTimeRange(startTime, lengthMin)}
              </Text>
            </View>
          );
        })}
        {lessons.length === 0 && (
          <Text variant="small" tone="secondary">
            Nothing else. The day is free.
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
});
