import type { ReactElement } from 'react';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { SlotPattern } from '../../../domain/records/slot';
import { findOverlappingSlots } from '../../../domain/schedule/overlaps';
import { getFullName } from '../../../domain/students/names';
import { useStudio } from '../../store/studioHooks';
import { OverlapBanner } from '../lessons/OverlapBanner';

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
}: OverlapWarningProps): ReactElement {
  const overlaps = findOverlappingSlots(useStudio(), pattern, fromDate, studentId).map(
    (overlap) => ({ ...overlap.pattern, fullName: getFullName(overlap.student) }),
  );
  return <OverlapBanner overlaps={overlaps} />;
}
