import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { listPayableStudents } from '../../../../domain/billing/payableStudents';
import type { StudentBalance } from '../../../../domain/billing/payableStudents';
import { getFullName } from '../../../../domain/students/names';
import { searchRoster } from '../../../../domain/students/roster';
import { Avatar, Chip, ListRow, Sheet, Text } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useStudio } from '../../../store/studioHooks';
import { spacing } from '../../../theme';
import { RosterSearchField } from '../list/RosterSearchField';

/** A fixed share of the window keeps the search field still while the results change. */
const LIST_HEIGHT_FRACTION = 0.55;

interface StudentSheetProps {
  isActiveOnly: boolean;
  onSelect(studentId: string): void;
  onClose(): void;
}

export function StudentSheet(props: StudentSheetProps): ReactElement {
  return (
    <Sheet title="Choose a student" isScrollable={false} onClose={props.onClose}>
      <StudentSearch {...props} />
    </Sheet>
  );
}

function StudentSearch({ isActiveOnly, onSelect }: StudentSheetProps): ReactElement {
  const studio = useStudio();
  const today = useToday();
  const height = useWindowDimensions().height * LIST_HEIGHT_FRACTION;
  const [query, setQuery] = useState('');
  const entries = useMemo(() => listPayableStudents(studio, today), [studio, today]);
  const { active, archived } = searchRoster(studio.students, query);
  const matchingIds = new Set(
    [...active, ...(isActiveOnly ? [] : archived)].map(({ student }) => student.id),
  );
  const matches = entries.filter(({ student }) => matchingIds.has(student.id));

  return (
    <>
      <RosterSearchField onSearch={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => <StudentOption {...item} onSelect={onSelect} />}
        ListEmptyComponent={
          <Text tone="secondary" align="center" style={styles.emptyText}>
            {query ? 'No student matches. Try another name.' : 'Add a student first, in Students.'}
          </Text>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { height }]}
      />
    </>
  );
}

function StudentOption({
  student,
  balance,
  onSelect,
}: StudentBalance & Pick<StudentSheetProps, 'onSelect'>): ReactElement {
  const { formatAmount } = useFormatters();
  const name = getFullName(student);
  const subtitle = student.status === 'archived' ? 'Archived' : student.instrument;
  const balanceText = `${formatAmount(Math.abs(balance))} ${balance > 0 ? 'due' : 'ahead'}`;
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} />}
      trailing={
        balance !== 0 && <Chip label={balanceText} tone={balance > 0 ? 'amber' : 'green'} />
      }
      hasChevron={false}
      accessibilityLabel={[name, subtitle, ...(balance === 0 ? [] : [balanceText])].join(', ')}
      onPress={() => onSelect(student.id)}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the rows' content with the search field.
  list: { flexGrow: 0, flexShrink: 1, marginHorizontal: -spacing.lg },
  emptyText: { padding: spacing.xl },
});
