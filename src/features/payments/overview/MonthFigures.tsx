import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { sumDebts } from '../../../../domain/billing/debts';
import { buildMonthOverview } from '../../../../domain/billing/monthOverview';
import type { Figure } from '../../../../domain/billing/monthSummary';
import { addMonths, getMonth } from '../../../../domain/dates/calendar';
import type { Month } from '../../../../domain/dates/calendar';
import { formatCount } from '../../../../domain/formatters';
import type { Studio } from '../../../../domain/studio/studio';
import { Columns, IconBadge, ListCard, ListRow, StatCard } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { FIGURE_STYLES } from '../figureStyles';
import { TotalCard } from '../TotalCard';
import { CollectedCard } from './CollectedCard';
import { InvoicesRow } from './InvoicesRow';

interface MonthFiguresProps {
  studio: Studio;
  month: Month;
}

export const MonthFigures = memo(function MonthFigures({
  studio,
  month,
}: MonthFiguresProps): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const { formatAmount, formatMonthName } = useFormatters();
  const overview = buildMonthOverview(studio, month, today);
  const isFuture = month > getMonth(today);

  function openFigure(figure: Figure): void {
    navigate('PaymentBreakdown', { month, figure });
  }

  function renderStatCard(figure: Figure, householdCount: number, note?: string): ReactElement {
    const countText = formatCount(householdCount, 'family', 'families');
    return (
      <StatCard
        {...FIGURE_STYLES[figure]}
        value={formatAmount(overview[figure])}
        caption={note ? `${countText}\n${note}` : countText}
        onPress={() => openFigure(figure)}
      />
    );
  }

  function renderFigureRow(figure: Figure, subtitle: string): ReactElement {
    const { label, icon, tone } = FIGURE_STYLES[figure];
    return (
      <ListRow
        title={label}
        subtitle={subtitle}
        leading={<IconBadge icon={icon} tone={tone} />}
        value={formatAmount(overview[figure])}
        onPress={() => openFigure(figure)}
      />
    );
  }

  const lessonsText = formatCount(overview.lessonCount, 'lesson');
  const expectedCaption =
    overview.received > 0
      ? `${lessonsText} · ${formatAmount(overview.received)} already received`
      : `${lessonsText} scheduled`;
  const prepaidNote =
    overview.prepaidAmount > 0 ? `${formatAmount(overview.prepaidAmount)} paid ahead` : undefined;
  const rolloverSubtitle =
    overview.rolloverCount > 0
      ? `${formatCount(overview.rolloverCount, 'lesson')}, credited in ${formatMonthName(addMonths(month, 1))}`
      : 'No lessons';

  return (
    <>
      {isFuture ? (
        <TotalCard
          {...FIGURE_STYLES.expected}
          amountText={formatAmount(overview.expected)}
          caption={expectedCaption}
          onPress={() => openFigure('expected')}
        />
      ) : (
        <>
          <CollectedCard summary={overview} onPress={() => openFigure('billed')} />
          <Columns>
            {renderStatCard('received', overview.receivedHouseholdCount, prepaidNote)}
            {renderStatCard('pending', overview.pendingHouseholdCount)}
          </Columns>
        </>
      )}
      <ListCard>
        {isFuture
          ? renderFigureRow('billed', 'After credits')
          : renderFigureRow('rolledOver', rolloverSubtitle)}
        {isFuture && overview.received !== 0 && renderFigureRow('received', 'Paid ahead')}
        <InvoicesRow studio={studio} month={month} />
        <ListRow
          title="Who owes"
          subtitle="All months"
          leading={<IconBadge icon="account-balance-wallet" tone="amber" />}
          value={formatAmount(sumDebts(studio, today))}
          onPress={() => navigate('WhoOwes')}
        />
      </ListCard>
    </>
  );
});
