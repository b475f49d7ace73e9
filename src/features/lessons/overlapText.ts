import { endSentence, formatCount } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';

export type Overlap = Pick<Lesson, 'fullName' | 'startTime' | 'lengthMin'>;

/** Returns "Overlaps Ava Kim, 5:00 – 5:30 PM.", or null if `overlaps` is empty. */
export function formatOverlaps(
  overlaps: readonly Overlap[],
  formatters: Formatters,
): string | null {
  const [first, ...others] = overlaps;
  if (!first) return null;
  const timeText = formatters.formatTimeRange(first.startTime, first.lengthMin);
  const othersText = others.length > 0 ? `, and ${formatCount(others.length, 'other lesson')}` : '';
  return endSentence(`Overlaps ${first.fullName}, ${timeText}${othersText}`);
}
