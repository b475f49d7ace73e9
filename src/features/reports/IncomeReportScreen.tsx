import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { getMonth, getYear } from '../../../domain/dates/calendar';
import type { Month } from '../../../domain/dates/calendar';
import {
  getReportYears,
  hasPaymentsInYear,
  listIncomeTotals,
  listYearIncome,
} from '../../../domain/reports/income';
import { EmptyState, ListCard, ListRow, StackScreen, Stepper } from '../../components/ui';
import type { Action } from '../../components/ui';
import { useVisibleStudio } from '../../components/useVisibleStudio';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useIsPlanPaid } from '../../store/studioHooks';
import { useCsvExport } from '../export/useCsvExport';
import { FIGURE_STYLES } from '../payments/figureStyles';
import { IncomeChart } from './IncomeChart';
import { IncomeTotals } from './IncomeTotals';
import { LockedReport } from './LockedReport';

export function IncomeReportScreen(): ReactElement {
  return useIsPlanPaid() ? <IncomeReport /> : <LockedReport />;
}

function IncomeReport(): ReactElement {
  const { navigate } = useNavigation();
  const studio = useVisibleStudio();
  const today = useToday();
  const { formatAmount, formatMonthName } = useFormatters();
  const { exportPayments } = useCsvExport();
  const [year, setYear] = useState(getYear(today));
  const months = useMemo(() => listYearIncome(studio, year, today), [studio, year, today]);
  const { firstYear, lastYear } = getReportYears(studio, today);
  const hasPayments = hasPaymentsInYear(studio, year);
  const isEmpty = !hasPayments && months.every(({ amount }) => amount === 0);
  const exportAction: Action = {
    label: `Export ${year} payments`,
    icon: 'ios-share',
    onPress: () => exportPayments(year),
  };

  function openMonth(month: Month): void {
    navigate('IncomeMonth', { month });
  }

  return (
    <StackScreen title="Income" action={hasPayments ? exportAction : undefined}>
      <Stepper
        title={String(year)}
        unit="year"
        hasPrevious={year > firstYear}
        hasNext={year < lastYear}
        onStep={(stepCount) => setYear(year + stepCount)}
      />
      {isEmpty ? (
        <EmptyState
          icon="bar-chart"
          title={`No income in ${year}`}
          hint={
            year < getYear(today)
              ? 'Payments show here in the month they were paid.'
              : 'Schedule lessons and record payments, and each month adds up here.'
          }
        />
      ) : (
        <>
          <IncomeTotals totals={listIncomeTotals(months)} />
          <IncomeChart year={year} months={months} onOpenMonth={openMonth} />
          <ListCard>
            {months.map(({ month, kind, amount }) => (
              <ListRow
                key={month}
                title={formatMonthName(month)}
                subtitle={month === getMonth(today) ? 'Received so far' : FIGURE_STYLES[kind].label}
                value={formatAmount(amount)}
                onPress={() => openMonth(month)}
              />
            ))}
          </ListCard>
        </>
      )}
    </StackScreen>
  );
}
