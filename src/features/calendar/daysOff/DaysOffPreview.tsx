import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeDaysOffEffects } from '../../../../domain/billing/daysOffEffects';
import type { MonthEffect } from '../../../../domain/billing/effects';
import { groupDaysOffLessons } from '../../../../domain/edits/daysOffCommands';
import type { DaysOff } from '../../../../domain/edits/daysOffCommands';
import { formatCount } from '../../../../domain/formatters';
import { sumBy } from '../../../../domain/lists';
import type { CancelOutcome } from '../../../../domain/records/occurrence';
import type { Studio } from '../../../../domain/studio/studio';
import { Banner, IconBadge, ListCard, ListRow, Text } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';
import { listExceptionNotes } from './daysOffText';

interface DaysOffPreviewProps {
  studio: Studio;
  daysOff: DaysOff;
  /** Null until the teacher has chosen. */
  outcome: CancelOutcome | null;
}

export function DaysOffPreview({ studio, daysOff, outcome }: DaysOffPreviewProps): ReactElement {
  const today = useToday();
  const { formatAmount, formatMonth } = useFormatters();
  const { scheduled } = groupDaysOffLessons(studio, daysOff);
  const notes = listExceptionNotes(studio, daysOff, outcome);
  const effects = useMemo(
    () => outcome && computeDaysOffEffects(studio, daysOff, outcome, today),
    [studio, daysOff, outcome, today],
  );
  const studentCount = new Set(scheduled.flatMap(({ studentId }) => studentId ?? [])).size;
  const feeText = `${formatAmount(sumBy(scheduled, ({ fee }) => fee))} in fees`;

  function renderMonth({ month, totalBefore, totalAfter }: MonthEffect): ReactElement {
    const isUnchanged = totalAfter === totalBefore;
    return (
      <ListRow
        key={month}
        title={formatMonth(month)}
        subtitle={
          isUnchanged
            ? `Billed stays at ${formatAmount(totalBefore)}`
            : `Billed goes from ${formatAmount(totalBefore)} to ${formatAmount(totalAfter)}`
        }
        value={isUnchanged ? undefined : formatAmount(totalAfter - totalBefore)}
      />
    );
  }

  return (
    <>
      <ListCard>
        {scheduled.length > 0 ? (
          <ListRow
            leading={<IconBadge icon="event-busy" tone="amber" />}
            title={`${formatCount(scheduled.length, 'lesson')} will be cancelled`}
            subtitle={studentCount > 1 ? `${studentCount} students · ${feeText}` : feeText}
          />
        ) : (
          <ListRow
            leading={<IconBadge icon="event-available" tone="neutral" />}
            title="No lessons to cancel"
            subtitle="Choose other days."
          />
        )}
        {effects?.months.map(renderMonth)}
        {notes.length > 0 && (
          <View style={styles.notes}>
            {notes.map((note) => (
              <Text key={note} variant="small" tone="secondary">
                {note}
              </Text>
            ))}
          </View>
        )}
      </ListCard>
      {!!effects?.changedInvoiceCount && (
        <Banner
          tone="amber"
          message={`${formatCount(effects.changedInvoiceCount, 'sent invoice')} will need a reissue.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
