import type { ReactElement } from 'react';
import type { Amount } from '../../../../domain/money/amount';
import type { Household } from '../../../../domain/students/households';
import { Avatar, IconBadge, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';

interface HouseholdRowProps {
  household: Household;
  subtitle: string;
  amount: Amount;
  onPress(): void;
}

export function HouseholdRow({
  household: { name, students },
  subtitle,
  amount,
  onPress,
}: HouseholdRowProps): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={students.length > 1 ? <IconBadge icon="people" /> : <Avatar name={name} />}
      value={useFormatters().formatAmount(amount)}
      onPress={onPress}
    />
  );
}
