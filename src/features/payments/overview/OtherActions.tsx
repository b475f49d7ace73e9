import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import type { Month } from '../../../../domain/dates/calendar';
import { listPaymentYears } from '../../../../domain/reports/income';
import { IconBadge, ListCard, ListRow, useActionMenu, useToast } from '../../../components/ui';
import { useStudioActions } from '../../../store/studioHooks';
import { useCsvExport } from '../../export/useCsvExport';

export const OtherActions = memo(function OtherActions({ month }: { month: Month }): ReactElement {
  const { navigate } = useNavigation();
  const { getStudio } = useStudioActions();
  const { exportPayments } = useCsvExport();
  const showActionMenu = useActionMenu();
  const showToast = useToast();

  function chooseExportYear(): void {
    const years = listPaymentYears(getStudio());
    if (years.length === 0) {
      showToast({ message: 'Record a payment first. There is nothing to export yet.' });
      return;
    }
    showActionMenu({
      title: 'Export payments as a spreadsheet',
      items: years.map((year) => ({
        label: `Payments in ${year}`,
        icon: 'ios-share',
        onPress: () => exportPayments(year),
      })),
    });
  }

  return (
    <ListCard>
      <ListRow
        title="Add a charge or discount"
        leading={<IconBadge icon="sell" tone="neutral" />}
        onPress={() => navigate('AdjustmentForm', { month })}
      />
      <ListRow
        title="Export a year’s payments"
        leading={<IconBadge icon="ios-share" tone="neutral" />}
        onPress={chooseExportYear}
      />
    </ListCard>
  );
});
