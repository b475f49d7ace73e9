import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRelativeDayName } from '../../../../domain/dates/dayText';
import type {
  ChildOverview,
  LessonOverview,
  StudioOverview,
} from '../../../../domain/families/overview';
import {
  findCurrentHomework,
  listRemainingLessons,
} from '../../../../domain/families/overviewQueries';
import { getFullName } from '../../../../domain/students/names';
import { Avatar, Card, Chip, Icon, NoteBox, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useZonedNow } from '../../../store/useZonedNow';
import { spacing } from '../../../theme';

const CHIP_COUNT = 3;

interface ChildCardProps {
  studio: StudioOverview;
  child: ChildOverview;
}

export function ChildCard({ studio, child }: ChildCardProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatShortDate, formatTime } = useFormatters();
  const now = useZonedNow(studio.timeZone);
  const lessons = listRemainingLessons(child, now);
  const nextLesson = lessons.find(({ status }) => status === 'scheduled');
  const otherLessons = lessons.filter((lesson) => lesson !== nextLesson).slice(0, CHIP_COUNT);
  const note = findCurrentHomework(child, now.date);
  const homework = note && {
    label: `Homework from ${formatShortDate(note.date)}`,
    text: note.homework,
  };
  const title = `${child.firstName} · ${child.instrument}`;

  function formatSubtitle(): string {
    if (!nextLesson) return child.isArchived ? 'No longer taking lessons' : 'No lessons scheduled';
    const { date, startTime } = nextLesson;
    const dayText = findRelativeDayName(date, now.date) ?? formatShortDate(date);
    return `Next lesson: ${dayText}, ${formatTime(startTime)}`;
  }

  function formatChipLabel({ date, status, isMoved }: LessonOverview): string {
    if (status === 'cancelled') return `${formatShortDate(date)} · cancelled`;
    return isMoved ? `${formatShortDate(date)} · moved` : formatShortDate(date);
  }

  const subtitle = formatSubtitle();
  const homeworkTexts = homework ? [`${homework.label}: ${homework.text}`] : [];
  return (
    <Card
      accessibilityLabel={[
        title,
        subtitle,
        ...homeworkTexts,
        ...otherLessons.map(formatChipLabel),
      ].join(', ')}
      onPress={() => navigate('ChildDetail', { teacherId: studio.teacherId, studentId: child.id })}
    >
      <View style={styles.heading}>
        <Avatar name={getFullName(child)} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-right" size={22} />
      </View>
      {homework && <NoteBox notes={[homework]} maxLineCount={4} />}
      {otherLessons.length > 0 && (
        <View style={styles.chips}>
          <Text variant="captionStrong" tone="secondary">
            {lessons[0] === nextLesson ? 'Then' : 'Also'}
          </Text>
          {otherLessons.map((lesson) => (
            <Chip
              key={lesson.id}
              label={formatChipLabel(lesson)}
              tone={lesson.status === 'cancelled' ? 'neutral' : 'blue'}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
