import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listUpcomingLessons } from '../../../../domain/students/upcoming';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Card, Divider } from '../../../components/ui';
import { useNow } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';
import { UpcomingLessonRow } from './UpcomingLessonRow';

const LESSON_COUNT = 3;

export function UpcomingLessonsCard({ records }: { records: StudentRecords }): ReactElement | null {
  const lessons = listUpcomingLessons(records, useNow()).slice(0, LESSON_COUNT);
  if (lessons.length === 0) return null;

  return (
    <Card title="Upcoming lessons" style={styles.card}>
      <View style={styles.rows}>
        {lessons.map((lesson, index) => (
          <View key={lesson.id}>
            {index > 0 && <Divider isInset />}
            <UpcomingLessonRow lesson={lesson} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 0, overflow: 'hidden' },
  // Cancels the rows' own padding, which the card already supplies.
  rows: { marginHorizontal: -spacing.lg },
});
