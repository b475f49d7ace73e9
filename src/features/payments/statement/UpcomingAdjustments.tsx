import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Adjustment } from '../../../../domain/records/adjustment';
import { IconBadge, ListCard, ListRow, SectionTitle } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';

interface UpcomingAdjustmentsProps {
  adjustments: readonly Adjustment[];
}

export function UpcomingAdjustments({ adjustments }: UpcomingAdjustmentsProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatAmount, formatMonth } = useFormatters();
  return (
    <>
      <SectionTitle title="Coming up, not in the balance yet" variant="group" />
      <ListCard>
        {adjustments.map(({ id, label, billMonth, amount }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={formatMonth(billMonth)}
            leading={<IconBadge icon="sell" tone="neutral" />}
            value={formatAmount(amount)}
            onPress={() => navigate('AdjustmentForm', { adjustmentId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}
