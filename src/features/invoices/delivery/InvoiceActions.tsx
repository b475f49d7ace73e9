import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeliveryMethod } from '../../../../domain/api/invoices';
import type { Month } from '../../../../domain/dates/calendar';
import { findSkipReason } from '../../../../domain/invoices/delivery';
import { buildCurrentDocuments } from '../../../../domain/invoices/document';
import type { StudentInvoice } from '../../../../domain/invoices/summary';
import { Button, IconButton, useConfirm } from '../../../components/ui';
import { useFormatters, useIsOnline, useToday } from '../../../store/environmentHooks';
import { useStudioActions } from '../../../store/studioHooks';
import { spacing } from '../../../theme';
import { useInvoiceOutput } from '../useInvoiceOutput';
import { buildConfirmation, formatActionLabel } from './deliveryText';
import { OfflineNote } from './OfflineNote';
import type { InvoiceDelivery } from './useInvoiceDelivery';

interface InvoiceActionsProps {
  month: Month;
  /** Not empty. */
  invoices: readonly StudentInvoice[];
  delivery: InvoiceDelivery;
}

/** Print, Share, Send and Mark as sent for `invoices`, as a screen's footer. */
export function InvoiceActions({ month, invoices, delivery }: InvoiceActionsProps): ReactElement {
  const { getStudio } = useStudioActions();
  const today = useToday();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const output = useInvoiceOutput(() => buildCurrentDocuments(getStudio(), invoices, today));

  function listApplicableInvoices(method: DeliveryMethod): StudentInvoice[] {
    return invoices.filter((invoice) => findSkipReason(invoice, method) === null);
  }

  async function deliverInvoices(method: DeliveryMethod): Promise<void> {
    const applicableInvoices = listApplicableInvoices(method);
    const documents = buildCurrentDocuments(getStudio(), applicableInvoices, today);
    const confirmation = buildConfirmation(method, applicableInvoices, documents, formatters);
    if (!(await confirm(confirmation))) return;
    // Students without an address are included, so that the results name them.
    const requestedInvoices = invoices.filter(
      (invoice) => findSkipReason(invoice, method) !== 'alreadySent',
    );
    await delivery.startDelivery({
      month,
      method,
      studentIds: requestedInvoices.map(({ student }) => student.id),
    });
  }

  const methods: DeliveryMethod[] =
    invoices.length === 1 ? ['email', 'manual', 'copy'] : ['email', 'manual'];
  const primaryMethod = methods.find((method) => listApplicableInvoices(method).length > 0);
  const outputButtonProps = {
    variant: 'tonal',
    isSquare: true,
    isDisabled: output.isPending,
  } as const;

  return (
    <>
      <OfflineNote />
      {output.hasOpenedDialog && primaryMethod === 'email' && (
        <Button
          label={formatActionLabel('manual', listApplicableInvoices('manual'))}
          icon="done"
          variant="tonal"
          isDisabled={!isOnline || delivery.isPending}
          onPress={() => deliverInvoices('manual')}
        />
      )}
      <View style={styles.row}>
        <IconButton
          {...outputButtonProps}
          icon="print"
          accessibilityLabel="Print"
          onPress={output.printInvoices}
        />
        <IconButton
          {...outputButtonProps}
          icon="ios-share"
          accessibilityLabel="Share"
          onPress={output.shareInvoices}
        />
        <Button
          label={
            primaryMethod
              ? formatActionLabel(primaryMethod, listApplicableInvoices(primaryMethod))
              : formatSentLabel(invoices)
          }
          icon={primaryMethod === 'email' || primaryMethod === 'copy' ? 'send' : 'done'}
          variant={primaryMethod ? 'primary' : 'tonal'}
          isLoading={delivery.isPending}
          isDisabled={!isOnline || !primaryMethod}
          onPress={() => primaryMethod && deliverInvoices(primaryMethod)}
          style={styles.primaryButton}
        />
      </View>
    </>
  );
}

function formatSentLabel(invoices: readonly StudentInvoice[]): string {
  return invoices.length === 1 ? 'Already sent' : 'All sent';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  primaryButton: { flex: 1 },
});
