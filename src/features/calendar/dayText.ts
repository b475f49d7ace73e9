import { formatCount } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';

/** Returns "No lessons", "4 lessons" or "4 lessons, 1 cancelled". The first count omits the second. */
export function formatLessonCounts(lessons: readonly Lesson[]): string {
  const cancelledCount = lessons.filter(({ status }) => status === 'cancelled').length;
  const lessonCount = lessons.length - cancelledCount;
  const lessonText = lessonCount > 0 ? formatCount(lessonCount, 'lesson') : 'No lessons';
  return cancelledCount > 0 ? `${lessonText}, ${cancelledCount} cancelled` : lessonText;
}
