import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { getLedger } from '../../../../domain/billing/ledger';
import { joinDetails } from '../../../../domain/formatters';
import { listOpenSlots } from '../../../../domain/schedule/slots';
import { getFullName } from '../../../../domain/students/names';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Avatar, Chip, ListRow } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { formatShortSlot } from '../slotText';

const MAX_LISTED_SLOT_COUNT = 2;
/** The longest name and amount due, in characters together, that fit side by side at 360 points. */
const MAX_INLINE_LENGTH = 26;

/** Computes the balance itself, so that only mounted rows pay for a ledger. */
export const StudentRow = memo(function StudentRow({
  records,
}: {
  records: StudentRecords;
}): ReactElement {
  const { navigate } = useNavigation();
  const formatters = useFormatters();
  const { balance } = getLedger(records, useToday());
  const { student } = records;
  const name = getFullName(student);
  const slots = listOpenSlots(records);
  const subtitle = joinDetails([
    student.instrument,
    slots.length > MAX_LISTED_SLOT_COUNT
      ? `${slots.length} lessons a week`
      : slots.map((slot) => formatShortSlot(slot, formatters)).join(', '),
  ]);
  const dueText = balance > 0 && `${formatters.formatAmount(balance)} due`;

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} tone={student.status === 'archived' ? 'neutral' : undefined} />}
      trailing={dueText && <Chip label={dueText} tone="amber" />}
      isStacked={dueText !== false && name.length + dueText.length > MAX_INLINE_LENGTH}
      accessibilityLabel={[name, subtitle, dueText].filter(Boolean).join(', ')}
      onPress={() => navigate('StudentCard', { studentId: student.id })}
    />
  );
});
