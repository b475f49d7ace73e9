import type { ReactElement } from 'react';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { SlotPattern } from '../../../domain/records/slot';
import { findOverlappingSlots } from '../../../domain/schedule/overlaps';
import { getFullName } from '../../../domain/students/names';
import { Banner } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { useStudio } from '../../store/studioHooks';

interface OverlapWarningProps {
  pattern: SlotPattern;
  fromDate: CalendarDate;
  studentId: string | null;
}

/** Renders only if `pattern` overlaps a slot of a student other than `studentId`. */
export function OverlapWarning({
  pattern,
  fromDate,
  studentId,
}: OverlapWarningProps): ReactElement | null {
  const { formatTimeRange } = useFormatters();
  const overlaps = findOverlappingSlots(useStudio(), pattern, fromDate, studentId);
  const [first] = overlaps;
  if (!first) return null;
  const timeText = formatTimeRange(first.pattern.startTime, first.pattern.lengthMin);
  const othersText = overlaps.length > 1 ? `, and ${overlaps.length - 1} more` : '';
  return (
    <Banner
      tone="amber"
      message={`Overlaps ${getFullName(first.student)}, ${timeText}${othersText}. You can still save.`}
    />
  );
}
