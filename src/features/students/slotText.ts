import { joinDetails } from '../../../domain/formatters';
import type { Formatters } from '../../../domain/formatters';
import type { SlotPattern } from '../../../domain/records/slot';

/** Returns "Tue 4:00 PM", with non-breaking spaces. */
export function formatShortSlot(
  { weekday, startTime }: SlotPattern,
  formatters: Formatters,
): string {
  const text = `${formatters.formatWeekday(weekday, 'short')} ${formatters.formatTime(startTime)}`;
  return text.replace(/\s/g, '\u00a0');
}

/** Returns "Every Tuesday, 4:00 PM". */
export function formatSlot({ weekday, startTime }: SlotPattern, formatters: Formatters): string {
  return `Every ${formatters.formatWeekday(weekday)}, ${formatters.formatTime(startTime)}`;
}

/** Returns "30 min · Home studio". */
export function formatSlotDetails({
  lengthMin,
  location,
}: Pick<SlotPattern, 'lengthMin' | 'location'>): string {
  return joinDetails([`${lengthMin} min`, location]);
}
