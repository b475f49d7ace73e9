import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { sendInvoicesCallable } from '../../../../domain/api/invoices';
import type { DeliveryResult, SendInvoicesRequest } from '../../../../domain/api/invoices';
import { classifyOutcome, splitIntoBatches } from '../../../../domain/invoices/delivery';
import { useToast } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useServices } from '../../../store/StoresProvider';
import { useStudioActions } from '../../../store/studioHooks';
import { formatReportTitle } from './deliveryText';

export interface DeliveryReport {
  request: SendInvoicesRequest;
  /** Grows as batches finish. After a run it has one result per requested student. */
  results: readonly DeliveryResult[];
}

export interface InvoiceDelivery {
  /** The current or last run. */
  report: DeliveryReport | null;
  isPending: boolean;
  /** Why the last run stopped early. */
  errorMessage: string | null;
  isReportVisible: boolean;
  /** `request` may name any number of students. */
  startDelivery(request: SendInvoicesRequest): Promise<void>;
  retryFailures(): Promise<void>;
  hideReport(): void;
}

export function useInvoiceDelivery(): InvoiceDelivery {
  const navigation = useNavigation();
  const showToast = useToast();
  const { functions } = useServices();
  const { flushEdits } = useStudioActions();
  const { runAction, isPending, errorMessage } = useServerAction();
  const [report, setReport] = useState<DeliveryReport | null>(null);
  const [isReportVisible, setIsReportVisible] = useState(false);

  async function deliverRemainingInvoices({
    request,
    results: earlierResults,
  }: DeliveryReport): Promise<void> {
    let results = earlierResults;

    function listRemainingIds(): string[] {
      return request.studentIds.filter((id) => !results.some(({ studentId }) => studentId === id));
    }

    function addResults(newResults: readonly DeliveryResult[]): void {
      results = [...results, ...newResults];
      setReport({ request, results });
    }

    await runAction(async () => {
      setReport({ request, results });
      setIsReportVisible(true);
      try {
        // The server bills from its own records, so it must have every edit first.
        await flushEdits();
        for (const batch of splitIntoBatches({ ...request, studentIds: listRemainingIds() })) {
          addResults(await functions.callFunction(sendInvoicesCallable, batch));
        }
      } finally {
        addResults(listRemainingIds().map((studentId) => ({ studentId, outcome: 'interrupted' })));
        showResults({ request, results });
      }
    });
  }

  /** The teacher may have hidden the progress and left the screen, which cannot show its sheet then. */
  function showResults(finalReport: DeliveryReport): void {
    const isError = finalReport.results.some(
      ({ outcome }) => classifyOutcome(outcome) === 'failed',
    );
    setIsReportVisible(navigation.isFocused());
    if (!navigation.isFocused()) showToast({ message: formatReportTitle(finalReport), isError });
  }

  return {
    report,
    isPending,
    errorMessage,
    isReportVisible,
    startDelivery: (request) => deliverRemainingInvoices({ request, results: [] }),
    async retryFailures() {
      if (!report) return;
      const results = report.results.filter(({ outcome }) => classifyOutcome(outcome) !== 'failed');
      await deliverRemainingInvoices({ ...report, results });
    },
    hideReport: () => setIsReportVisible(false),
  };
}
