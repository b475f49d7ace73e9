import type { ReactElement } from 'react';
import type { Amount } from '../../../../domain/money/amount';
import type { Household } from '../../../../domain/students/households';
import { Avatar, IconBadge, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';

/** A longer amount takes the chevron's width, so that a name does not break inside a word. */
const MAX_LENGTH_WITH_CHEVRON = 9;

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
  const amountText = useFormatters().formatAmount(amount);
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={students.length > 1 ? <IconBadge icon="people" /> : <Avatar name={name} />}
      value={amountText}
      hasChevron={amountText.length <= MAX_LENGTH_WITH_CHEVRON}
      onPress={onPress}
    />
  );
}
