import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { listHouseholdDebts } from '../../../domain/billing/debts';
import { formatCount } from '../../../domain/formatters';
import { sumBy } from '../../../domain/lists';
import { Banner, CardList, EmptyState, StackScreen } from '../../components/ui';
import { useVisibleStudio } from '../../components/useVisibleStudio';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { DebtRows } from './breakdown/DebtRows';
import { TotalCard } from './TotalCard';

export function WhoOwesScreen({ navigation }: ScreenProps<'WhoOwes'>): ReactElement {
  const studio = useVisibleStudio();
  const today = useToday();
  const { formatAmount } = useFormatters();
  const entries = useMemo(() => listHouseholdDebts(studio, today), [studio, today]);

  const header = (
    <>
      <TotalCard
        label="Owed over all months"
        amountText={formatAmount(sumBy(entries, ({ amount }) => amount))}
        caption={`${formatCount(entries.length, 'family', 'families')} · oldest first`}
        icon="account-balance-wallet"
        tone="amber"
      />
      {!studio.teacher.paymentInstructions.trim() && (
        <Banner
          message="Reminders can tell families how to pay you."
          action={{ label: 'Add details', onPress: () => navigation.navigate('InvoiceSettings') }}
        />
      )}
    </>
  );

  return (
    <StackScreen title="Who owes" isScrollable={false}>
      <CardList
        items={entries}
        getKey={({ household }) => household.id}
        renderRow={(entry) => <DebtRows entry={entry} />}
        header={entries.length > 0 && header}
        emptyState={
          <EmptyState
            icon="check"
            tone="green"
            title="Everyone is paid up"
            hint="A family shows here as soon as it has a balance to pay."
          />
        }
      />
    </StackScreen>
  );
}
