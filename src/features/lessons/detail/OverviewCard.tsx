import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYear } from '../../../../domain/dates/calendar';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { Card, Chip, Text } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { formatLessonSubject, getLessonAppearance } from '../lessonAppearance';
import { LessonIdentity } from '../LessonIdentity';
import { CancelledActions } from './CancelledActions';
import { LessonActions } from './LessonActions';

export function OverviewCard({ lesson }: { lesson: Lesson }): ReactElement {
  const { formatAmount, formatDayHeading, formatTimeRange } = useFormatters();
  const { actualDate, startTime, lengthMin, originalFee } = lesson;
  const year = getYear(actualDate);
  const yearText = year === getYear(useToday()) ? '' : ` · ${year}`;
  const feeText = originalFee > 0 ? formatAmount(originalFee) : 'Free';

  return (
    <Card>
      <LessonIdentity
        lesson={lesson}
        subtitle={formatLessonSubject(lesson)}
        trailing={<Chip {...getLessonAppearance(lesson)} />}
      />
      <View style={styles.time}>
        <Text role="heading" variant="heading">
          {formatDayHeading(actualDate) + yearText}
        </Text>
        <Text variant="small" tone="secondary">
          {`${formatTimeRange(startTime, lengthMin)} · ${lengthMin}\u00a0min · ${feeText}`}
        </Text>
      </View>
      {lesson.status === 'cancelled' ? (
        <CancelledActions lesson={lesson} />
      ) : (
        <LessonActions lesson={lesson} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { gap: 2 },
});
