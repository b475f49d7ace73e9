import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Problem } from '../../../../domain/csv/import/RowReader';
import { describeCell, getCell } from '../../../../domain/csv/import/table';
import type { Table } from '../../../../domain/csv/import/table';
import { Icon, Text, Touchable } from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import type { CellProblem } from './CellSheet';

interface ProblemRowProps {
  problem: Problem;
  table: Table;
  onOpen(problem: CellProblem): void;
}

/** Names a problem by row and column. A problem in one cell opens that cell for correction. */
export function ProblemRow({ problem, table, onOpen }: ProblemRowProps): ReactElement {
  const styles = useStyles();
  const { rowNumber, columnIndex, message } = problem;
  const cellProblem = columnIndex === null ? null : { rowNumber, columnIndex, message };
  const location = cellProblem ? describeCell(table, cellProblem) : `Row ${rowNumber}`;
  const cell = cellProblem && getCell(table, cellProblem);
  const title = cell ? `${location}: “${cell}”` : location;
  const texts = (
    <View style={styles.texts}>
      <Text variant="smallStrong" tone="red" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="small" tone="red">
        {message}
      </Text>
    </View>
  );

  if (!cellProblem) return <View style={styles.box}>{texts}</View>;
  return (
    <Touchable
      accessibilityLabel={`Fix ${title}. ${message}`}
      onPress={() => onOpen(cellProblem)}
      style={styles.box}
    >
      {texts}
      <Icon name="edit" size={18} tone="red" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.tones.red.fill,
  },
  texts: { flex: 1 },
}));
