import { addDays, getLater, getWeekStart, MAX_DATE } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import type { Slot, SlotPattern } from '../records/slot';
import { doPatternsOverlap } from '../schedule/overlaps';
import { getPatternDate, getSlotPattern } from '../schedule/slots';

/** Returns the first of `patterns` that precedes `index` and overlaps the pattern at `index`. */
export function findEarlierOverlap(
  patterns: readonly SlotPattern[],
  index: number,
): SlotPattern | undefined {
  const pattern = patterns[index];
  return pattern && patterns.slice(0, index).find((other) => doPatternsOverlap(other, pattern));
}

export function hasOverlap(patterns: readonly SlotPattern[]): boolean {
  return patterns.some((_pattern, index) => findEarlierOverlap(patterns, index));
}

/** Returns the Monday of the first week, from `fromDate` on, in which two of `slots` overlap. */
export function findOverlapWeek(
  slots: readonly Slot[],
  fromDate: CalendarDate,
): CalendarDate | undefined {
  // An overlap can begin only where a slot starts or changes, or in the full week that follows.
  const changeDates = slots.flatMap(({ validFrom, revisions }) => [
    validFrom,
    ...revisions.map(({ beforeWeek }) => beforeWeek),
  ]);
  return changeDates
    .map((date) => getWeekStart(getLater(date, fromDate)))
    .flatMap((week) => [week, addDays(week, 7)])
    .sort()
    .find((week) => hasOverlap(listWeekPatterns(slots, week, fromDate)));
}

function listWeekPatterns(
  slots: readonly Slot[],
  week: CalendarDate,
  fromDate: CalendarDate,
): SlotPattern[] {
  return slots.flatMap((slot) => {
    const pattern = getSlotPattern(slot, week);
    const date = getPatternDate(pattern, week);
    const isValid =
      date >= getLater(slot.validFrom, fromDate) && date <= (slot.validTo ?? MAX_DATE);
    return isValid ? [pattern] : [];
  });
}
