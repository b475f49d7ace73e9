import { getWeekday } from '../../dates/calendar';
import { MAX_LENGTH } from '../../records/fields';
import type { ParseResult } from '../../result';
import type { ColumnIndexes } from './columns';
import type { SlotDraft } from './draft';
import type { Formats } from './formats';
import { parseDate, splitDateTime } from './parsers/date';
import type { DateOrder } from './parsers/date';
import { parseLength } from './parsers/length';
import { parseLessonTokens } from './parsers/lessonTokens';
import type { LessonToken } from './parsers/lessonTokens';
import { assembleWeeklyTimes } from './parsers/weeklyTimes';
import type { RowReader } from './RowReader';

/**
 * Reads a row's weekly lessons. The nth day column goes with the nth time, length and location
 * columns; a single length or location column serves all of them.
 */
export function readSlots(
  reader: RowReader,
  columns: ColumnIndexes,
  formats: Formats,
): SlotDraft[] {
  const groupCount = Math.max(columns.lessonDay.length, columns.lessonTime.length, 1);
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    readSlotGroup(reader, columns, formats, groupIndex),
  ).flat();
}

function readSlotGroup(
  reader: RowReader,
  columns: ColumnIndexes,
  formats: Formats,
  groupIndex: number,
): SlotDraft[] {
  const usesNextLesson =
    groupIndex === 0 &&
    reader.hasValue(columns.nextLesson[0]) &&
    !columns.lessonDay.some((index) => reader.hasValue(index));
  const dayIndex = usesNextLesson ? columns.nextLesson[0] : columns.lessonDay[groupIndex];
  const timeIndex = columns.lessonTime[groupIndex];
  const dayTokens = reader.readValue(dayIndex, (text) =>
    usesNextLesson ? parseNextLesson(text, formats.dateOrder) : parseLessonTokens(text),
  );
  const timeTokens = reader.readValue(timeIndex, parseLessonTokens);
  const tokens = [...(dayTokens ?? []), ...(timeTokens ?? [])];
  if (tokens.length === 0 || reader.hasProblem(dayIndex) || reader.hasProblem(timeIndex)) return [];

  const hasDay = tokens.some(({ kind }) => kind === 'day');
  const columnIndex = hasDay ? (timeIndex ?? dayIndex) : (dayIndex ?? timeIndex);
  const weeklyTimes = assembleWeeklyTimes(tokens, formats.clockStyle);
  if (!weeklyTimes.isValid) {
    reader.addProblem(columnIndex, weeklyTimes.message);
    return [];
  }
  const lengthMin = reader.readValue(columns.length[groupIndex] ?? columns.length[0], parseLength);
  const locationIndex = columns.location[groupIndex] ?? columns.location[0];
  return weeklyTimes.value.map((time) => ({
    ...time,
    lengthMin: time.lengthMin ?? lengthMin,
    location: reader.readText(locationIndex, MAX_LENGTH.label),
    rowNumber: reader.row.rowNumber,
    columnIndex: columnIndex ?? null,
  }));
}

/** Reads the weekday and time of a dated lesson: "13/01/2027 16:00". */
function parseNextLesson(text: string, dateOrder: DateOrder): ParseResult<LessonToken[]> {
  const date = parseDate(text, dateOrder);
  if (!date.isValid) return date;
  const timeTokens = parseLessonTokens(splitDateTime(text).timeText);
  if (!timeTokens.isValid) return timeTokens;
  const dayToken: LessonToken = { kind: 'day', weekday: getWeekday(date.value) };
  return { isValid: true, value: [dayToken, ...timeTokens.value] };
}
