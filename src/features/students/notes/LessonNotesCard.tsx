import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Occurrence } from '../../../../domain/schedule/occurrence';
import { Card, Chip, NoteBox, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';
import { getLessonAppearance, LESSON_APPEARANCES } from '../../lessons/lessonAppearance';

interface LessonNotesCardProps {
  lesson: Occurrence;
  isOnSchedule: boolean;
}

export function LessonNotesCard({ lesson, isOnSchedule }: LessonNotesCardProps): ReactElement {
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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
