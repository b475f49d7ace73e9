import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Lesson } from '../../../domain/schedule/lessons';
import { Avatar, Text } from '../../components/ui';
import { sizes, spacing, useIsLargeText } from '../../theme';
import { hasLongName } from './lessonAppearance';

interface LessonIdentityProps {
  lesson: Lesson;
  subtitle: string;
  /** Lies beside the name, or below `subtitle` with large text or a long name. */
  trailing?: ReactNode;
}

/** The avatar and name of whoever takes `lesson`. */
export function LessonIdentity({ lesson, subtitle, trailing }: LessonIdentityProps): ReactElement {
  const isStacked = useIsLargeText() || hasLongName(lesson);
  return (
    <View style={styles.row}>
      <Avatar
        name={lesson.fullName}
        size={sizes.touchTarget}
        tone={lesson.studentId === null ? 'violet' : undefined}
      />
      <View style={styles.titles}>
        <View style={styles.nameRow}>
          <Text variant="bodyStrong" style={styles.name}>
            {lesson.fullName}
          </Text>
          {!isStacked && trailing}
        </View>
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
        {isStacked && !!trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  stackedTrailing: { flexDirection: 'row', marginTop: spacing.xs },
});
