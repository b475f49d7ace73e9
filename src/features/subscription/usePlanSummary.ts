import { toLocalDateTime } from '../../../domain/dates/timeZone';
import { countActiveStudents, FREE_STUDENT_LIMIT } from '../../../domain/studio/plan';
import { useFormatters } from '../../store/environmentHooks';
import { useIsPlanPaid, useStudioSelector, useTeacher } from '../../store/studioHooks';
import { useSupportedTimeZone } from '../../store/useZonedNow';

interface PlanSummary {
  status: 'free' | 'paid' | 'expired';
  /** "3 of 5 students", "Active until Apr 15, 2027" or "Pro ended on Mar 1, 2027". */
  description: string;
}

export function usePlanSummary(): PlanSummary {
  const { planExpiresAt, timeZone: studioTimeZone } = useTeacher();
  const timeZone = useSupportedTimeZone(studioTimeZone);
  const isPlanPaid = useIsPlanPaid();
  const studentCount = useStudioSelector(countActiveStudents);
  const { formatDate } = useFormatters();

  if (planExpiresAt === null) {
    const description =
      studentCount > FREE_STUDENT_LIMIT
        ? `${studentCount} students, limit ${FREE_STUDENT_LIMIT}`
        : `${studentCount} of ${FREE_STUDENT_LIMIT} students`;
    return { status: 'free', description };
  }
  // `planExpiresAt` is exclusive: a plan that expires at midnight ends on the previous day.
  const dateText = formatDate(toLocalDateTime(planExpiresAt - 1, timeZone).date);
  return isPlanPaid
    ? { status: 'paid', description: `Active until ${dateText}` }
    : { status: 'expired', description: `Pro ended on ${dateText}` };
}
