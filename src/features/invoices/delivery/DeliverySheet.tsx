import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { DeliveryResult } from '../../../../domain/api/invoices';
import { formatCount } from '../../../../domain/formatters';
import { classifyOutcome } from '../../../../domain/invoices/delivery';
import { getFullName } from '../../../../domain/students/names';
import { Banner, Button, IconBadge, ListRow, ProgressBar, Sheet } from '../../../components/ui';
import { useIsOnline } from '../../../store/environmentHooks';
import { useStudentRecords, useStudio } from '../../../store/studioHooks';
import { spacing, useTheme } from '../../../theme';
import { formatReportTitle, OUTCOME_MESSAGES } from './deliveryText';
import { OfflineNote } from './OfflineNote';
import type { DeliveryReport, InvoiceDelivery } from './useInvoiceDelivery';

/** More delivered invoices than this share one row, so that the buttons stay in view. */
const MAX_DELIVERED_ROW_COUNT = 3;

const CATEGORY_BADGES = {
  delivered: { icon: 'check', tone: 'green' },
  skipped: { icon: 'remove', tone: 'neutral' },
  failed: { icon: 'priority-high', tone: 'red' },
} as const;

/** Shows the progress of a delivery and then its results. */
export function DeliverySheet({ delivery }: { delivery: InvoiceDelivery }): ReactElement | null {
  const { colors } = useTheme();
  const { students } = useStudio();
  const { report, isPending, isReportVisible, hideReport } = delivery;
  if (!report || !isReportVisible) return null;
  if (!isPending) {
    return (
      <Sheet title={formatReportTitle(report)} onClose={hideReport}>
        <DeliveryResults report={report} delivery={delivery} />
      </Sheet>
    );
  }
  const { request, results } = report;
  // The request also names students without an email, so that the results list them.
  const deliverableIds = request.studentIds.filter(
    (id) => request.method === 'manual' || students.get(id)?.student.parentEmail,
  );
  const doneCount = results.filter(({ studentId }) => deliverableIds.includes(studentId)).length;
  return (
    <Sheet
      title={request.method === 'manual' ? 'Marking as sent…' : 'Sending…'}
      message={`${doneCount} of ${formatCount(deliverableIds.length, 'student')} done`}
      onClose={hideReport}
    >
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <View style={styles.progressBar}>
          <ProgressBar
            fraction={doneCount / Math.max(deliverableIds.length, 1)}
            accessibilityLabel="Invoices done"
          />
        </View>
      </View>
      <Button label="Hide" variant="plain" onPress={hideReport} />
    </Sheet>
  );
}

interface DeliveryResultsProps {
  report: DeliveryReport;
  delivery: InvoiceDelivery;
}

function DeliveryResults({ report, delivery }: DeliveryResultsProps): ReactElement {
  const { errorMessage, retryFailures, hideReport } = delivery;
  const isOnline = useIsOnline();
  const [failed = [], skipped = [], delivered = []] = ['failed', 'skipped', 'delivered'].map(
    (category) => report.results.filter(({ outcome }) => classifyOutcome(outcome) === category),
  );
  const isCollapsed = delivered.length > MAX_DELIVERED_ROW_COUNT;
  return (
    <>
      {isOnline ? <Banner tone="red" message={errorMessage} /> : <OfflineNote />}
      <View style={styles.rows}>
        {[...failed, ...skipped, ...(isCollapsed ? [] : delivered)].map((result) => (
          <ResultRow key={result.studentId} result={result} onNavigate={hideReport} />
        ))}
        {isCollapsed && (
          <ListRow
            title={formatCount(delivered.length, 'invoice')}
            subtitle={
              OUTCOME_MESSAGES[report.request.method === 'manual' ? 'markedAsSent' : 'emailed']
            }
            leading={<IconBadge {...CATEGORY_BADGES.delivered} />}
          />
        )}
      </View>
      {failed.length > 0 && (
        <Button label="Retry" icon="refresh" isDisabled={!isOnline} onPress={retryFailures} />
      )}
      <Button label="Done" variant={failed.length > 0 ? 'plain' : 'primary'} onPress={hideReport} />
    </>
  );
}

interface ResultRowProps {
  result: DeliveryResult;
  onNavigate(): void;
}

function ResultRow({
  result: { studentId, outcome },
  onNavigate,
}: ResultRowProps): ReactElement | null {
  const navigation = useNavigation();
  const student = useStudentRecords(studentId)?.student;
  if (!student) return null;
  const needsAddress = outcome === 'noEmail' || outcome === 'recipientRejected';

  function editStudent(): void {
    onNavigate();
    navigation.navigate('StudentForm', { studentId });
  }

  return (
    <ListRow
      title={getFullName(student)}
      subtitle={OUTCOME_MESSAGES[outcome]}
      leading={<IconBadge {...CATEGORY_BADGES[classifyOutcome(outcome)]} />}
      controls={
        needsAddress && (
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${student.firstName}’s parent email`}
            variant="plain"
            size="small"
            onPress={editStudent}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
  rows: { marginHorizontal: -spacing.lg },
});
