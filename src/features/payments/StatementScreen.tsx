import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { buildStatement } from '../../../domain/billing/statement';
import type { StudentRecords } from '../../../domain/studio/studio';
import { Button, CardList, EmptyState, NotFoundScreen, StackScreen } from '../../components/ui';
import { useVisibleStudio } from '../../components/useVisibleStudio';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/environmentHooks';
import { BalanceCard } from './statement/BalanceCard';
import { EarlierEntriesRow } from './statement/EarlierEntriesRow';
import { EntryRow } from './statement/EntryRow';
import { UpcomingAdjustments } from './statement/UpcomingAdjustments';

/** Earlier entries start folded, so that a statement of several years opens on its latest lines. */
const RECENT_ENTRY_COUNT = 5;

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const records = useVisibleStudio().students.get(route.params.studentId);
  return records ? <StudentStatement records={records} /> : <NotFoundScreen recordName="student" />;
}

function StudentStatement({ records }: { records: StudentRecords }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { entries, upcomingAdjustments } = useMemo(
    () => buildStatement(records, today),
    [records, today],
  );
  // The last folded entry supplies the balance that is brought forward.
  const broughtForwardEntry = isExpanded
    ? undefined
    : entries[entries.length - RECENT_ENTRY_COUNT - 1];

  return (
    <StackScreen
      title="Statement"
      isScrollable={false}
      footer={
        <Button
          label="Record payment"
          icon="add"
          onPress={() => navigate('PaymentForm', { studentId: records.student.id })}
        />
      }
    >
      <CardList
        items={broughtForwardEntry ? entries.slice(-RECENT_ENTRY_COUNT - 1) : entries}
        getKey={({ line }) => line.id}
        renderRow={(entry) =>
          entry === broughtForwardEntry ? (
            <EarlierEntriesRow balance={entry.balance} onPress={() => setIsExpanded(true)} />
          ) : (
            <EntryRow entry={entry} />
          )
        }
        header={<BalanceCard records={records} />}
        footer={
          upcomingAdjustments.length > 0 && (
            <UpcomingAdjustments adjustments={upcomingAdjustments} />
          )
        }
        emptyState={
          <EmptyState
            icon="receipt-long"
            title="Nothing billed yet"
            hint="Lessons, charges and payments will be listed here with a running balance."
          />
        }
      />
    </StackScreen>
  );
}
