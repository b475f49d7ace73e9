import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYear } from '../../../../domain/dates/calendar';
import { joinDetails } from '../../../../domain/formatters';
import type { Student } from '../../../../domain/records/student';
import { getFullName } from '../../../../domain/students/names';
import { Avatar, Text } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';

export function CardHeading({ student }: { student: Student }): ReactElement {
  const today = useToday();
  const { formatShortDate } = useFormatters();
  const { instrument, grade, school, startDate, status } = student;
  const name = getFullName(student);
  const gradeText = grade && /^\d+$/.test(grade) ? `Grade ${grade}` : grade;
  const schoolText = [gradeText, school].filter(Boolean).join(', ');
  const startText =
    startDate > today ? `starts ${formatShortDate(startDate)}` : `since\u00a0${getYear(startDate)}`;

  return (
    <View style={styles.heading}>
      <Avatar name={name} size={60} tone={status === 'archived' ? 'neutral' : undefined} />
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="small" tone="secondary">
          {joinDetails([instrument, startText])}
        </Text>
        {schoolText !== '' && (
          <Text variant="small" tone="secondary">
            {schoolText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
