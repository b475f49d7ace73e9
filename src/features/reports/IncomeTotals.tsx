import type { ReactElement } from 'react';
import { getMonth } from '../../../domain/dates/calendar';
import type { IncomeTotal } from '../../../domain/reports/income';
import { Columns, StatCard } from '../../components/ui';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { FIGURE_STYLES } from '../payments/figureStyles';

export function IncomeTotals({ totals }: { totals: readonly IncomeTotal[] }): ReactElement {
  const currentMonth = getMonth(useToday());
  const { formatAmount, formatMonthName } = useFormatters();

  function formatPeriod({ firstMonth, lastMonth }: IncomeTotal): string {
    const firstName = formatMonthName(firstMonth);
    if (firstMonth === lastMonth) {
      return lastMonth === currentMonth ? `${firstName} so far` : firstName;
    }
    return `${firstName} to ${lastMonth === currentMonth ? 'today' : formatMonthName(lastMonth)}`;
  }

  return (
    <Columns>
      {totals.map((total) => (
        <StatCard
          key={total.kind}
          {...FIGURE_STYLES[total.kind]}
          value={formatAmount(total.amount)}
          caption={formatPeriod(total)}
        />
      ))}
    </Columns>
  );
}
