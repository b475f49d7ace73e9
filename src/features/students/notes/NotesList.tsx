import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { findOccurrence } from '../../../../domain/schedule/expand';
import { listLessonNotes } from '../../../../domain/schedule/history';
import type { Occurrence } from '../../../../domain/schedule/occurrence';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Card, Chip, EmptyState, NoteBox, Text, useContentPadding } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';
import { getLessonAppearance, LESSON_APPEARANCES } from '../../lessons/lessonAppearance';

export function NotesList({ records }: { records: StudentRecords }): ReactElement {
  return (
    <FlatList
      data={listLessonNotes(records)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <NotesCard lesson={item} isOnSchedule={findOccurrence(records, item.id) !== undefined} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="edit-note"
          title="No notes yet"
          hint="Open a lesson to write what you covered and the homework."
        />
      }
      initialNumToRender={6}
      contentContainerStyle={[useContentPadding(), styles.list]}
    />
  );
}

interface NotesCardProps {
  lesson: Occurrence;
  isOnSchedule: boolean;
}

function NotesCard({ lesson, isOnSchedule }: NotesCardProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const { actualDate, covered, homework } = lesson;
  const dateText = formatDate(actualDate);
  const appearance = isOnSchedule ? getLessonAppearance(lesson) : LESSON_APPEARANCES.unscheduled;
  const notes = [
    { label: 'Covered', text: covered },
    { label: 'Homework', text: homework },
  ].filter(({ text }) => text);
  const noteTexts = notes.map(({ label, text }) => `${label}: ${text}`);

  return (
    <Card
      accessibilityLabel={[dateText, appearance.label, ...noteTexts].join(', ')}
      onPress={() => navigate('LessonNotes', { occurrenceId: lesson.id })}
    >
      <View style={styles.heading}>
        <Text variant="bodyStrong">{dateText}</Text>
        <Chip {...appearance} />
      </View>
      <NoteBox notes={notes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
