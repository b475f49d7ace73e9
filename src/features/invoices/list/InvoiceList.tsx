import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { formatCount } from '../../../../domain/formatters';
import type { StudentInvoice } from '../../../../domain/invoices/summary';
import { sumBy } from '../../../../domain/lists';
import { CardList, IconBadge, ListCard, ListRow, SectionTitle } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useTeacher } from '../../../store/studioHooks';
import { findFailureMessage } from '../delivery/deliveryText';
import type { DeliveryReport } from '../delivery/useInvoiceDelivery';
import { InvoiceRow } from './InvoiceRow';

interface InvoiceListProps {
  invoices: readonly StudentInvoice[];
  report: DeliveryReport | null;
  header: ReactNode;
  onPreview(invoices: readonly StudentInvoice[]): void;
}

export function InvoiceList({
  invoices,
  report,
  header,
  onPreview,
}: InvoiceListProps): ReactElement {
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { paymentInstructions } = useTeacher();
  const total = formatAmount(sumBy(invoices, ({ ledgerMonth }) => ledgerMonth.totalAmount));
  return (
    <CardList
      items={invoices}
      getKey={({ student }) => student.id}
      renderRow={(invoice) => (
        <InvoiceRow
          invoice={invoice}
          failureMessage={findFailureMessage(report, invoice)}
          onPress={() => onPreview([invoice])}
        />
      )}
      header={
        <>
          {header}
          <SectionTitle
            variant="group"
            title={`${formatCount(invoices.length, 'invoice')} · ${total}`}
            action={{
              label: invoices.length > 1 ? 'Preview all' : 'Preview',
              onPress: () => onPreview(invoices),
            }}
          />
        </>
      }
      footer={
        !paymentInstructions && (
          <ListCard>
            <ListRow
              title="Tell families how to pay"
              subtitle="Shown on every invoice"
              leading={<IconBadge icon="account-balance" />}
              onPress={() => navigation.navigate('InvoiceSettings')}
            />
          </ListCard>
        )
      }
    />
  );
}
