import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLedger } from '../../../domain/billing/ledger';
import type { Lesson } from '../../../domain/schedule/lessons';
import { Card, Chip, Text, Touchable } from '../../components/ui';
import { useFormatters, useNow } from '../../store/environmentHooks';
import { useStudentRecords } from '../../store/studioHooks';
import { spacing } from '../../theme';
import { formatLessonSubject, LESSON_APPEARANCES } from '../lessons/lessonAppearance';
import { LessonIdentity } from '../lessons/LessonIdentity';
import { PreviousHomework } from '../lessons/PreviousHomework';
import { StartTimerButton } from '../lessons/StartTimerButton';
import { formatStartCountdown } from './todayText';

const HOMEWORK_LINE_COUNT = 4;

export const NextLessonCard = memo(function NextLessonCard({
  lesson,
}: {
  lesson: Lesson;
}): ReactElement {
  const { navigate } = useNavigation();
  const now = useNow();
  const { formatAmount, formatTimeRange } = useFormatters();
  const records = useStudentRecords(lesson.studentId);
  const balance = records ? getLedger(records, now.date).balance : 0;
  const subtitle = `${formatTimeRange(lesson.startTime, lesson.lengthMin)} · ${formatLessonSubject(lesson)}`;

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="smallStrong" tone="blue" isTabular>
          {formatStartCountdown(lesson, now)}
        </Text>
        {balance > 0 && <Chip label={`${formatAmount(balance)} due`} tone="amber" />}
        {!records && <Chip {...LESSON_APPEARANCES.trial} />}
      </View>
      <Touchable
        accessibilityLabel={`${lesson.fullName}, ${subtitle}`}
        onPress={() => navigate('LessonDetail', { occurrenceId: lesson.id })}
      >
        <LessonIdentity lesson={lesson} subtitle={subtitle} />
      </Touchable>
      <PreviousHomework lesson={lesson} maxLineCount={HOMEWORK_LINE_COUNT} />
      <StartTimerButton lesson={lesson} label="Start lesson" />
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
