import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../../domain/formatters';
import { isMoved } from '../../../../domain/schedule/occurrence';
import { listUpcomingLessons } from '../../../../domain/students/upcoming';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Card, Chip, Divider, ListRow } from '../../../components/ui';
import { useFormatters, useNow } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';
import { getLessonAppearance, LESSON_APPEARANCES } from '../../lessons/lessonAppearance';

const LESSON_COUNT = 3;

export function UpcomingLessonsCard({ records }: { records: StudentRecords }): ReactElement | null {
  const { navigate } = useNavigation();
  const now = useNow();
  const { formatDayHeading, formatTimeRange } = useFormatters();
  const lessons = listUpcomingLessons(records, now).slice(0, LESSON_COUNT);
  if (lessons.length === 0) return null;

  return (
    <Card title="Upcoming lessons" style={styles.card}>
      <View style={styles.rows}>
        {lessons.map((lesson, index) => {
          const appearance = getLessonAppearance(lesson);
          const title =
            lesson.actualDate === now.date ? 'Today' : formatDayHeading(lesson.actualDate);
          const subtitle = joinDetails([
            formatTimeRange(lesson.startTime, lesson.lengthMin),
            isMoved(lesson) && 'moved',
          ]);
          return (
            <View key={lesson.id}>
              {index > 0 && <Divider isInset />}
              <ListRow
                title={title}
                subtitle={subtitle}
                isStruckThrough={lesson.status === 'cancelled'}
                trailing={appearance !== LESSON_APPEARANCES.scheduled && <Chip {...appearance} />}
                accessibilityLabel={[title, subtitle, appearance.label].join(', ')}
                onPress={() => navigate('LessonDetail', { occurrenceId: lesson.id })}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 0, overflow: 'hidden' },
  // Cancels the rows' own padding, which the card already supplies.
  rows: { marginHorizontal: -spacing.lg },
});
