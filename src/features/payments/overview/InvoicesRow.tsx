import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Month } from '../../../../domain/dates/calendar';
import { formatCount, joinDetails } from '../../../../domain/formatters';
import { summarizeInvoices } from '../../../../domain/invoices/summary';
import type { Studio } from '../../../../domain/studio/studio';
import { Chip, IconBadge, ListRow } from '../../../components/ui';
import { useToday } from '../../../store/environmentHooks';

export function InvoicesRow({ studio, month }: { studio: Studio; month: Month }): ReactElement {
  const { navigate } = useNavigation();
  const { sentCount, draftCount, reissueCount } = summarizeInvoices(studio, month, useToday());
  const issuedCount = sentCount + reissueCount;
  const subtitle =
    joinDetails([
      issuedCount > 0 && `${issuedCount} sent`,
      draftCount > 0 && formatCount(draftCount, 'draft'),
    ]) || 'Nothing to bill';
  const reissueText = reissueCount > 0 && `${reissueCount} to reissue`;
  return (
    <ListRow
      title="Invoices"
      subtitle={subtitle}
      leading={<IconBadge icon="receipt-long" tone="blue" />}
      trailing={reissueText && <Chip label={reissueText} tone="red" />}
      accessibilityLabel={['Invoices', subtitle, reissueText].filter(Boolean).join(', ')}
      onPress={() => navigate('Invoices', { month })}
    />
  );
}
