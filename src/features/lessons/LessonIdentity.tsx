import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Lesson } from '../../../domain/schedule/lessons';
import { Avatar, Text } from '../../components/ui';
import { sizes, spacing, useIsLargeText } from '../../theme';

interface LessonIdentityProps {
  lesson: Lesson;
  subtitle: string;
  /** Lies at the right, or below `subtitle` at large text sizes. */
  trailing?: ReactNode;
}

/** The avatar and name of whoever takes `lesson`. */
export function LessonIdentity({ lesson, subtitle, trailing }: LessonIdentityProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Avatar
        name={lesson.fullName}
        size={sizes.touchTarget}
        tone={lesson.studentId === null ? 'violet' : undefined}
      />
      <View style={styles.titles}>
        <Text variant="bodyStrong">{lesson.fullName}</Text>
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
        {isLargeText && <View style={styles.row}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
