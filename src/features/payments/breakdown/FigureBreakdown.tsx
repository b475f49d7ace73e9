import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { listFigureHouseholds } from '../../../../domain/billing/monthSummary';
import type { Figure } from '../../../../domain/billing/monthSummary';
import type { Month } from '../../../../domain/dates/calendar';
import { formatCount } from '../../../../domain/formatters';
import { sumBy } from '../../../../domain/lists';
import { CardList, EmptyState } from '../../../components/ui';
import { useVisibleStudio } from '../../../components/useVisibleStudio';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { FIGURE_STYLES } from '../figureStyles';
import { TotalCard } from '../TotalCard';
import { FigureRows } from './FigureRows';

const EMPTY_TEXTS: Record<Figure, { title: string; hint: string }> = {
  billed: { title: 'Nothing billed', hint: 'Lessons and charges in this month will add up here.' },
  received: {
    title: 'No payments yet',
    hint: 'Payments you record for this month will show here.',
  },
  pending: { title: 'Nothing pending', hint: 'No family has anything left to pay for this month.' },
  rolledOver: {
    title: 'Nothing rolled over',
    hint: 'Cancel a lesson and choose “Roll fee over” to credit it to the next month.',
  },
  expected: { title: 'Nothing expected', hint: 'No paid lessons are scheduled in this month.' },
};

interface FigureBreakdownProps {
  month: Month;
  figure: Figure;
}

/** The total of one figure and the families behind it. Its screen needs `isScrollable={false}`. */
export function FigureBreakdown({ month, figure }: FigureBreakdownProps): ReactElement {
  const navigation = useNavigation();
  const studio = useVisibleStudio();
  const today = useToday();
  const { formatAmount } = useFormatters();
  const entries = useMemo(
    () => listFigureHouseholds(studio, month, figure, today),
    [studio, month, figure, today],
  );
  const { label, icon, tone } = FIGURE_STYLES[figure];
  const countText = formatCount(entries.length, 'family', 'families');
  const recordAction = {
    label: 'Record payment',
    icon: 'add',
    onPress: () => navigation.navigate('PaymentForm', { month }),
  } as const;

  return (
    <CardList
      items={entries}
      getKey={({ household }) => household.id}
      renderRow={(entry) => <FigureRows entry={entry} figure={figure} month={month} />}
      header={
        entries.length > 0 && (
          <TotalCard
            label={label}
            icon={icon}
            tone={tone}
            amountText={formatAmount(sumBy(entries, ({ amount }) => amount))}
            caption={figure === 'pending' ? `${countText} · tap to record` : countText}
          />
        )
      }
      emptyState={
        <EmptyState
          {...EMPTY_TEXTS[figure]}
          icon={figure === 'received' ? 'payments' : icon}
          tone={tone}
          action={figure === 'received' ? recordAction : undefined}
        />
      }
    />
  );
}
