import type { ReactElement } from 'react';
import type { Amount } from '../../../../domain/money/amount';
import { IconBadge, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';

interface EarlierEntriesRowProps {
  balance: Amount;
  onPress(): void;
}

export function EarlierEntriesRow({ balance, onPress }: EarlierEntriesRowProps): ReactElement {
  return (
    <ListRow
      title="Show earlier"
      titleTone="blue"
      subtitle={`${useFormatters().formatAmount(balance)} brought forward`}
      leading={<IconBadge icon="history" tone="neutral" />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
