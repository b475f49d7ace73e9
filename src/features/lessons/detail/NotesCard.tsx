import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { Banner, Card, NoteBox, Text } from '../../../components/ui';
import { useNotesDraft } from '../notes/useNotesDraft';
import { usePreviousHomework } from '../usePreviousHomework';

export function NotesCard({ lesson }: { lesson: Lesson }): ReactElement {
  const { navigate } = useNavigation();
  const [draft] = useNotesDraft(lesson.id);
  const previousHomework = usePreviousHomework(lesson);
  const { covered, homework } = { ...lesson, ...draft };
  const hasNotes = covered !== '' || homework !== '';

  return (
    <Card
      title="Lesson notes"
      action={{
        label: hasNotes ? 'Edit notes' : 'Add notes',
        onPress: () => navigate('LessonNotes', { occurrenceId: lesson.id }),
      }}
    >
      {draft && <Banner tone="amber" message="This is a draft. Open it to finish and save." />}
      <NoteBox
        notes={[
          { label: 'Covered', text: covered },
          { label: 'Homework', text: homework },
        ]}
      />
      {previousHomework && previousHomework.text !== homework && (
        <NoteBox notes={[previousHomework]} />
      )}
      {!hasNotes && !previousHomework && (
        <Text variant="small" tone="secondary">
          Write down what you covered and what to practice next.
        </Text>
      )}
    </Card>
  );
}
