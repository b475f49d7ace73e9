import { addDays, getLater, getNextWeekday, getWeekStart, WEEKDAYS } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import { isAfterNow, toMinuteOfDay } from '../dates/time';
import type { LocalDateTime } from '../dates/time';
import { memoizeByKey } from '../memoize';
import type { Slot, SlotPattern } from '../records/slot';
import type { StudentRecords } from '../studio/studio';

/** Returns the weekday, time, length and location of `slot` in the week of the Monday `weekStart`. */
export function getSlotPattern(slot: Slot, weekStart: CalendarDate): SlotPattern {
  // Expansion calls this for every lesson, and most slots have no revision.
  if (slot.revisions.length === 0) return slot;
  return slot.revisions.find((revision) => weekStart < revision.beforeWeek) ?? slot;
}

const listWeekDates = memoizeByKey((weekStart: CalendarDate) =>
  WEEKDAYS.map((weekday) => addDays(weekStart, weekday - 1)),
);

export function getPatternDate(pattern: SlotPattern, weekStart: CalendarDate): CalendarDate {
  return listWeekDates(weekStart)[pattern.weekday - 1]!;
}

/** Returns the Monday of the slot's first lesson. The original weekday decides it, so no revision moves it. */
export function getFirstWeek(slot: Slot, startDate: CalendarDate): CalendarDate {
  const { weekday } = slot.revisions[0] ?? slot;
  return getWeekStart(getNextWeekday(getLater(startDate, slot.validFrom), weekday));
}

/** Lists the slots that have no end date, in weekly order. */
export function listOpenSlots({ slots }: StudentRecords): Slot[] {
  return slots
    .filter((slot) => slot.validTo === null)
    .sort(
      (first, second) =>
        first.weekday - second.weekday ||
        toMinuteOfDay(first.startTime) - toMinuteOfDay(second.startTime),
    );
}

export function pickSlotPattern({
  weekday,
  startTime,
  lengthMin,
  location,
}: SlotPattern): SlotPattern {
  return { weekday, startTime, lengthMin, location };
}

export function isSamePattern(first: SlotPattern, second: SlotPattern): boolean {
  return (
    first.weekday === second.weekday &&
    first.startTime === second.startTime &&
    first.lengthMin === second.lengthMin &&
    first.location === second.location
  );
}

/** Returns this week if its lesson is still ahead at both the old and the new time, else next week. */
export function getDefaultChangeWeek(
  slot: Slot,
  pattern: SlotPattern,
  now: LocalDateTime,
): CalendarDate {
  const currentWeek = getWeekStart(now.date);
  const isAhead = [getSlotPattern(slot, currentWeek), pattern].every((candidate) =>
    isAfterNow(getPatternDate(candidate, currentWeek), candidate.startTime, now),
  );
  return isAhead ? currentWeek : addDays(currentWeek, 7);
}

/** Returns the fields that make `pattern` apply from the Monday `fromWeek` and keep earlier weeks. */
export function reviseSlot(
  slot: Slot,
  pattern: SlotPattern,
  fromWeek: CalendarDate,
): SlotPattern & Pick<Slot, 'revisions'> {
  const earlierRevisions = slot.revisions.filter((revision) => revision.beforeWeek < fromWeek);
  const precedingPattern = pickSlotPattern(getSlotPattern(slot, addDays(fromWeek, -7)));
  return {
    ...pickSlotPattern(pattern),
    revisions: [...earlierRevisions, { ...precedingPattern, beforeWeek: fromWeek }],
  };
}
