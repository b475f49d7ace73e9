import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PreviewEntry } from '../../../../domain/csv/import/preview';
import type { Table } from '../../../../domain/csv/import/table';
import { getFullName } from '../../../../domain/students/names';
import { Chip, Icon, Text, Touchable } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { sizes, spacing, useIsLargeText } from '../../../theme';
import type { CellProblem } from './CellSheet';
import { describeMissingFields } from './previewText';
import { ProblemRow } from './ProblemRow';
import { StudentDetails } from './StudentDetails';

/** A wrongly matched column can give one student hundreds of problems. The rest show as these are fixed. */
const MAX_PROBLEM_COUNT = 5;

const CHECKBOX_ICONS = {
  ready: 'check-box',
  invalid: 'indeterminate-check-box',
  excluded: 'check-box-outline-blank',
} as const;

interface EntryRowProps {
  entry: PreviewEntry;
  table: Table;
  onToggle(): void;
  onOpenProblem(problem: CellProblem): void;
}

export function EntryRow({ entry, table, onToggle, onOpenProblem }: EntryRowProps): ReactElement {
  const { formatAmount } = useFormatters();
  const isLargeText = useIsLargeText();
  const name = getFullName(entry.draft) || `Row ${entry.draft.rowNumber}`;
  const isIncluded = entry.kind === 'ready' || entry.kind === 'invalid';

  return (
    <View style={styles.row}>
      {entry.kind === 'duplicate' ? (
        <View style={styles.marker}>
          <Icon name="how-to-reg" tone="secondary" />
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          accessibilityLabel={`Include ${name}`}
          onPress={onToggle}
          style={styles.marker}
        >
          <Icon
            name={CHECKBOX_ICONS[entry.kind]}
            tone={entry.kind === 'ready' ? 'blue' : 'secondary'}
          />
        </Touchable>
      )}
      <View style={[styles.body, isLargeText && styles.largeTextBody]}>
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            tone={isIncluded ? 'default' : 'secondary'}
            style={styles.name}
          >
            {name}
          </Text>
          {entry.kind === 'ready' && (
            <Text variant="bodyStrong" isTabular>
              {formatAmount(entry.student.ratePerLesson)}
            </Text>
          )}
          {entry.kind === 'excluded' && <Chip tone="neutral" label="Left out" />}
          {entry.kind === 'duplicate' && (
            <Chip
              tone="neutral"
              label={entry.existingStatus === 'active' ? 'Already here' : 'Already in archive'}
            />
          )}
        </View>
        {entry.kind === 'ready' && <StudentDetails {...entry} />}
        {entry.kind === 'invalid' && (
          <>
            {entry.missingFields.length > 0 && (
              <Text variant="small" tone="amber">
                {describeMissingFields(entry.missingFields)}
              </Text>
            )}
            {entry.problems.slice(0, MAX_PROBLEM_COUNT).map((problem, index) => (
              <ProblemRow key={index} problem={problem} table={table} onOpen={onOpenProblem} />
            ))}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.touchTarget,
  },
  body: { flex: 1, gap: spacing.xs, paddingVertical: 10 },
  // Keeps the taller first line level with the marker.
  largeTextBody: { paddingTop: 2 },
  // A long name takes the full width and moves the amount or chip below it.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
