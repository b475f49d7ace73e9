import type { Teacher } from '../records/teacher';
import type { Studio } from './studio';

export const FREE_STUDENT_LIMIT = 5;

/** Returns whether the plan is paid at `timestamp` (epoch milliseconds). */
export function isPlanPaid(
  teacher: Pick<Teacher, 'plan' | 'planExpiresAt'>,
  timestamp: number,
): boolean {
  return (
    teacher.plan === 'pro' && teacher.planExpiresAt !== null && teacher.planExpiresAt > timestamp
  );
}

export function countActiveStudents(studio: Studio): number {
  return [...studio.students.values()].filter(({ student }) => student.status === 'active').length;
}

/** Returns how many more students may become active at `timestamp`: Infinity on a paid plan. */
export function getRemainingStudentCount(studio: Studio, timestamp: number): number {
  if (isPlanPaid(studio.teacher, timestamp)) return Infinity;
  return Math.max(FREE_STUDENT_LIMIT - countActiveStudents(studio), 0);
}
