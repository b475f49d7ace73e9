import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { joinDetails, preventLineBreaks } from '../../../../domain/formatters';
import { getRateOn } from '../../../../domain/schedule/rates';
import { listOpenSlots } from '../../../../domain/schedule/slots';
import { listSiblings } from '../../../../domain/students/households';
import { getFullName } from '../../../../domain/students/names';
import { findFutureSlotStart, listFutureRates } from '../../../../domain/students/upcoming';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Avatar, IconBadge, ListCard, ListRow } from '../../../components/ui';
import type { RootStackParams } from '../../../navigation/types';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useStudioSelector } from '../../../store/studioHooks';
import { formatSlot, formatSlotDetails } from '../slotText';
import { ParentRow } from './ParentRow';

export function DetailsCard({ records }: { records: StudentRecords }): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const today = useToday();
  const formatters = useFormatters();
  const students = useStudioSelector((studio) => studio.students);
  const { formatAmount, formatShortDate } = formatters;
  const { student } = records;
  const slots = listOpenSlots(records);

  return (
    <ListCard>
      {slots.map((slot) => {
        const firstDate = findFutureSlotStart(slot, student.startDate, today);
        return (
          <ListRow
            key={slot.id}
            title={formatSlot(slot, formatters)}
            subtitle={joinDetails([
              formatSlotDetails(slot),
              formatAmount(getRateOn(student, firstDate ?? today)),
              firstDate && preventLineBreaks(`from ${formatShortDate(firstDate)}`),
            ])}
            leading={<IconBadge icon="repeat" />}
          />
        );
      })}
      {slots.length === 0 && (
        <ListRow
          title="No weekly lesson"
          subtitle={`${formatAmount(getRateOn(student, today))} a lesson`}
          leading={<IconBadge icon="repeat" tone="neutral" />}
        />
      )}
      {listFutureRates(student, today).map(({ fromDate, ratePerLesson }) => (
        <ListRow
          key={fromDate}
          title={`${formatAmount(ratePerLesson)} a lesson`}
          subtitle={`New rate from ${formatShortDate(fromDate)}`}
          leading={<IconBadge icon="sell" tone="violet" />}
        />
      ))}
      <ParentRow student={student} />
      {listSiblings(students, student.id).map((sibling) => (
        <ListRow
          key={sibling.id}
          title={getFullName(sibling)}
          subtitle={joinDetails([
            'Sibling',
            sibling.status === 'archived' ? 'Archived' : sibling.instrument,
          ])}
          leading={<Avatar name={getFullName(sibling)} />}
          onPress={() => navigation.push('StudentCard', { studentId: sibling.id })}
        />
      ))}
    </ListCard>
  );
}
