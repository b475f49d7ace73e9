import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import type { Student } from '../../../../domain/records/student';
import { searchRoster } from '../../../../domain/students/roster';
import { FREE_STUDENT_LIMIT } from '../../../../domain/studio/plan';
import { CardList, EmptyState, SegmentedControl, Text } from '../../../components/ui';
import { useIsPlanPaid, useStudioSelector } from '../../../store/studioHooks';
import { SyncBanner } from '../../sync/SyncBanner';
import { RosterSearchField } from './RosterSearchField';
import { StudentRow } from './StudentRow';

type Status = Student['status'];
type EmptyStateProps = ComponentProps<typeof EmptyState>;

const EMPTY_STATES: Record<Status, EmptyStateProps> = {
  active: {
    icon: 'people',
    title: 'No active students',
    hint: 'Add a student, or bring one back from Archived.',
  },
  archived: {
    icon: 'inventory-2',
    tone: 'neutral',
    title: 'No archived students',
    hint: 'When someone stops lessons, archive them from their card. Their notes and balance stay.',
  },
};

export function RosterList(): ReactElement {
  const students = useStudioSelector((studio) => studio.students);
  const isPlanPaid = useIsPlanPaid();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<Status>('active');
  const roster = searchRoster(students, query);
  const isSearching = query.trim() !== '';
  const otherStatus = status === 'active' ? 'archived' : 'active';
  const activeCount = roster.active.length;
  const showsFreeLimit = !isPlanPaid && !isSearching && status === 'active' && activeCount > 0;

  const noResultState: EmptyStateProps = {
    icon: 'search-off',
    tone: 'neutral',
    title: `No ${status} student matches`,
    hint: 'Check the spelling, or try a parent’s name or an instrument.',
    action:
      roster[otherStatus].length > 0
        ? { label: `Show ${otherStatus} matches`, onPress: () => setStatus(otherStatus) }
        : undefined,
  };

  return (
    <CardList
      items={roster[status]}
      getKey={({ student }) => student.id}
      renderRow={(records) => <StudentRow records={records} />}
      header={
        <>
          <SyncBanner />
          <RosterSearchField onSearch={setQuery} />
          <SegmentedControl<Status>
            accessibilityLabel="Students to show"
            options={[
              { value: 'active', label: `Active · ${activeCount}` },
              { value: 'archived', label: `Archived · ${roster.archived.length}` },
            ]}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      footer={
        showsFreeLimit && (
          <Text variant="small" tone="secondary" align="center">
            {activeCount > FREE_STUDENT_LIMIT
              ? `Everyone stays, but the free plan adds no one past ${FREE_STUDENT_LIMIT}.`
              : `${activeCount} of ${FREE_STUDENT_LIMIT} students on the free plan`}
          </Text>
        )
      }
      emptyState={<EmptyState {...(isSearching ? noResultState : EMPTY_STATES[status])} />}
    />
  );
}
