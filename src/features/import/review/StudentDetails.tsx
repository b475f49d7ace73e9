import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportedStudent } from '../../../../domain/csv/import/preview';
import { Chip, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';
import { listStudentLines } from './previewText';

interface StudentDetailsProps {
  student: ImportedStudent;
  isOverLimit: boolean;
  hasDuplicateName: boolean;
}

export function StudentDetails({
  student,
  isOverLimit,
  hasDuplicateName,
}: StudentDetailsProps): ReactElement {
  const formatters = useFormatters();
  const { lessonLines, detailLines } = listStudentLines(student, formatters);
  const { openingBalance, status } = student;
  const balanceText = formatters.formatAmount(Math.abs(openingBalance ?? 0));

  return (
    <>
      <View accessible>
        <Text variant="small">{lessonLines.join('\n')}</Text>
        <Text variant="small" tone="secondary">
          {detailLines.join('\n')}
        </Text>
      </View>
      {(openingBalance !== null || status === 'archived' || hasDuplicateName) && (
        <View style={styles.chips}>
          {openingBalance !== null && (
            <Chip
              tone={openingBalance > 0 ? 'amber' : 'green'}
              label={openingBalance > 0 ? `Owes ${balanceText}` : `${balanceText} credit`}
            />
          )}
          {status === 'archived' && (
            <Chip tone="neutral" label={isOverLimit ? 'Archived, over the limit' : 'Archived'} />
          )}
          {hasDuplicateName && <Chip tone="violet" label="Same name as another student" />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
