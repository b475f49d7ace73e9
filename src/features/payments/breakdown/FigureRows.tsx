import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listFigureLines } from '../../../../domain/billing/lines';
import type { Figure, HouseholdFigure } from '../../../../domain/billing/monthSummary';
import type { Month } from '../../../../domain/dates/calendar';
import { getFullName } from '../../../../domain/students/names';
import { useFormatters } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';
import { AmountLine } from '../AmountLine';
import { formatLine } from '../lineText';
import { useLineOpener } from '../useLineOpener';
import { HouseholdRow } from './HouseholdRow';
import { formatRowCaption, prefixSiblingName } from './rowCaption';
import { useStatementChooser } from './useStatementChooser';

type Row = HouseholdFigure['rows'][number];

interface FigureRowsProps {
  entry: HouseholdFigure;
  figure: Figure;
  month: Month;
}

/** One family's part of a figure. A Pending row opens the payment form, any other the statement. */
export function FigureRows({ entry, figure, month }: FigureRowsProps): ReactElement {
  const { navigate } = useNavigation();
  const formatters = useFormatters();
  const chooseStatement = useStatementChooser();
  const getLineOpener = useLineOpener();
  const { household, rows } = entry;
  const { formatAmount } = formatters;
  const hasSubtotals = rows.length > 1;

  function openRow({ student, amount }: Row): void {
    if (figure === 'pending') navigate('PaymentForm', { studentId: student.id, month, amount });
    else navigate('Statement', { studentId: student.id });
  }

  function openHousehold(): void {
    if (figure !== 'pending') {
      chooseStatement(rows.map(({ student }) => student));
      return;
    }
    const amounts = rows.map(({ student, amount }) => [student.id, amount] as const);
    navigate('PaymentForm', {
      studentId: rows[0]?.student.id,
      month,
      amount: entry.amount,
      amountsByStudentId: hasSubtotals ? Object.fromEntries(amounts) : undefined,
    });
  }

  const subtitle = rows
    .map((row) =>
      hasSubtotals
        ? row.student.firstName
        : prefixSiblingName(household, row.student, formatRowCaption(row, figure, formatters)),
    )
    .join(', ');
  const hasLines = hasSubtotals || (figure !== 'pending' && figure !== 'expected');

  return (
    <View style={hasLines && styles.itemized}>
      <HouseholdRow
        household={household}
        subtitle={subtitle}
        amount={entry.amount}
        onPress={openHousehold}
      />
      {rows.map((row) => (
        <Fragment key={row.student.id}>
          {hasSubtotals && (
            <AmountLine
              isStrong
              title={getFullName(row.student)}
              caption={formatRowCaption(row, figure, formatters)}
              amountText={formatAmount(row.amount)}
              onPress={() => openRow(row)}
            />
          )}
          {listFigureLines(row.ledgerMonth, figure).map((line) => (
            <AmountLine
              key={line.id}
              {...formatLine(line, formatters)}
              amountText={formatAmount(line.amount)}
              onPress={getLineOpener(line)}
            />
          ))}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  itemized: { paddingBottom: spacing.sm },
});
