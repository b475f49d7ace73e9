import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getLater } from '../../../../domain/dates/calendar';
import { getDefaultChangeWeek, isSamePattern } from '../../../../domain/schedule/slots';
import { findEarlierOverlap } from '../../../../domain/students/ownOverlaps';
import { previewChangeDate } from '../../../../domain/students/entryChanges';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Banner } from '../../../components/ui';
import { useFormatters, useNow } from '../../../store/environmentHooks';
import { OverlapWarning } from '../OverlapWarning';
import { ChangeWeekField } from './ChangeWeekField';
import { slotEntrySchema } from './formSchema';
import type { StudentControl } from './formSchema';

interface SlotNoticesProps {
  control: StudentControl;
  index: number;
  records: StudentRecords | undefined;
}

/** Shows a changed slot's first week and the slot's overlaps, as the teacher types. */
export function SlotNotices({ control, index, records }: SlotNoticesProps): ReactElement | null {
  const now = useNow();
  const { formatTimeRange } = useFormatters();
  const [slotValues, startDate] = useWatch({ control, name: ['slots', 'startDate'] });
  const entry = slotEntrySchema.safeParse(slotValues[index]).data;
  if (!entry) return null;

  const earlierEntries = slotValues
    .slice(0, index)
    .flatMap((values) => slotEntrySchema.safeParse(values).data ?? []);
  const ownOverlap = findEarlierOverlap([...earlierEntries, entry], earlierEntries.length);
  const slot = records?.slots.find(({ id }) => id === entry.slotId);
  const changeWeek =
    slot && !isSamePattern(slot, entry)
      ? (entry.fromWeek ?? getDefaultChangeWeek(slot, entry, now))
      : null;

  return (
    <>
      {records && changeWeek && (
        <ChangeWeekField
          control={control}
          index={index}
          week={changeWeek}
          firstDate={previewChangeDate(
            records,
            startDate,
            { id: entry.slotId, pattern: entry, fromWeek: changeWeek },
            now,
          )}
        />
      )}
      {ownOverlap ? (
        <Banner
          tone="red"
          message={`Overlaps their other lesson, ${formatTimeRange(ownOverlap.startTime, ownOverlap.lengthMin)}. Choose another day or time.`}
        />
      ) : (
        <OverlapWarning
          pattern={entry}
          fromDate={getLater(changeWeek ?? startDate, now.date)}
          studentId={records?.student.id ?? null}
        />
      )}
    </>
  );
}
