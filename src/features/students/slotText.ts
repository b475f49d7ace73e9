import { joinDetails, preventLineBreaks } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import type { SlotPattern } from '../../../domain/records/slot';

/** Returns "Tue 4:00 PM", with non-breaking spaces. */
export function formatShortSlot(
  { weekday, startTime }: SlotPattern,
  formatters: Formatters,
): string {
  return preventLineBreaks(
    `${formatters.formatWeekday(weekday, 'short')} ${formatters.formatTime(startTime)}`,
  );
}

/** Returns "Every Tuesday, 4:00 PM". */
export function formatSlot({ weekday, startTime }: SlotPattern, formatters: Formatters): string {
  return `Every ${formatters.formatWeekday(weekday)}, ${preventLineBreaks(formatters.formatTime(startTime))}`;
}

/** Returns "30 min · Home studio". */
export function formatSlotDetails({
  lengthMin,
  location,
}: Pick<SlotPattern, 'lengthMin' | 'location'>): string {
  return joinDetails([`${lengthMin}\u00a0min`, location]);
}
