import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listLessonNotes } from '../../../../domain/schedule/history';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Card, NoteBox, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';

const MAX_LINE_COUNT = 3;

export function RecentNotesCard({ records }: { records: StudentRecords }): ReactElement {
  const { navigate } = useNavigation();
  const { formatShortDate } = useFormatters();
  const [lesson] = listLessonNotes(records);

  if (!lesson) {
    return (
      <Card title="Recent notes">
        <Text variant="small" tone="secondary">
          None yet. Open a lesson to write what you covered and the homework.
        </Text>
      </Card>
    );
  }

  const dateText = formatShortDate(lesson.actualDate);
  return (
    <Card
      title="Recent notes"
      action={{
        label: 'See all',
        onPress: () => navigate('StudentNotes', { studentId: records.student.id }),
      }}
    >
      <NoteBox
        maxLineCount={MAX_LINE_COUNT}
        notes={[
          { label: `${dateText} · Covered`, text: lesson.covered },
          { label: lesson.covered ? 'Homework' : `${dateText} · Homework`, text: lesson.homework },
        ]}
      />
    </Card>
  );
}
