import type { CalendarDate } from '../../dates/calendar';
import { indexColumns } from './columns';
import type { ColumnMapping, ImportField } from './columns';
import { findAmbiguousNumber, inferGroupSeparator } from './parsers/amount';
import type { GroupSeparator } from './parsers/amount';
import { readDate, splitDateTime } from './parsers/date';
import type { DateOrder, DateReadings } from './parsers/date';
import { parseLessonTokens } from './parsers/lessonTokens';
import { detectClockStyle, isPeriodUncertain } from './parsers/time';
import type { ClockStyle, ClockTime } from './parsers/time';
import { toValueText } from './RowReader';
import { listColumnCells } from './table';
import type { Table } from './table';

/** How a file writes the values that one cell alone leaves ambiguous. */
export interface Formats {
  dateOrder: DateOrder;
  groupSeparator: GroupSeparator;
  clockStyle: ClockStyle;
}

export type FormatAnswers = Partial<Pick<Formats, 'dateOrder' | 'groupSeparator'>>;

/** A date from the file, with what it means under each order. */
type AmbiguousDate = { text: string } & Record<DateOrder, CalendarDate>;

export interface FormatDetection {
  /** Provisional while `ambiguousDate` or `ambiguousNumber` is unanswered. */
  formats: Formats;
  /** Non-null if the teacher must choose `dateOrder`. */
  ambiguousDate: AmbiguousDate | null;
  /** Non-null if the teacher must choose `groupSeparator`. */
  ambiguousNumber: string | null;
  /** Whether some hours from 1 to 7 are taken as the afternoon. */
  assumesAfternoon: boolean;
}

/** The values of a table whose reading depends on `Formats`. */
interface FormattedValues {
  dates: ({ text: string } & DateReadings)[];
  amountTexts: string[];
  times: ClockTime[];
}

/**
 * Decides each format from all the cells of `sourceTable` that use it, and finds the open questions
 * in `correctedTable`. A correction proves no format, so it never changes how other cells are read.
 */
export function detectFormats(
  sourceTable: Table,
  mapping: ColumnMapping,
  correctedTable: Table = sourceTable,
): FormatDetection {
  const source = listFormattedValues(sourceTable, mapping);
  const dateOrder = findUnanimousValue(source.dates.map(inferDateOrder));
  const groupSeparator = findUnanimousValue(source.amountTexts.map(inferGroupSeparator));
  const clockStyle = detectClockStyle(source.times);

  const { dates, amountTexts, times } =
    correctedTable === sourceTable ? source : listFormattedValues(correctedTable, mapping);
  const ambiguousDate = dates.find((date): date is AmbiguousDate =>
    Boolean(date.dayFirst && date.monthFirst && date.dayFirst !== date.monthFirst),
  );
  const ambiguousNumber = amountTexts.map(findAmbiguousNumber).find(Boolean);

  return {
    formats: {
      dateOrder: dateOrder ?? 'dayFirst',
      groupSeparator: groupSeparator ?? ',',
      clockStyle,
    },
    ambiguousDate: dateOrder ? null : (ambiguousDate ?? null),
    ambiguousNumber: groupSeparator ? null : (ambiguousNumber ?? null),
    assumesAfternoon: clockStyle === 'unmarked' && times.some(isPeriodUncertain),
  };
}

/** Returns the final formats, or null while `detection` has a question that `answers` leaves open. */
export function resolveFormats(detection: FormatDetection, answers: FormatAnswers): Formats | null {
  const { formats, ambiguousDate, ambiguousNumber } = detection;
  const dateOrder = ambiguousDate ? answers.dateOrder : formats.dateOrder;
  const groupSeparator = ambiguousNumber ? answers.groupSeparator : formats.groupSeparator;
  return dateOrder && groupSeparator ? { ...formats, dateOrder, groupSeparator } : null;
}

function listFormattedValues(table: Table, mapping: ColumnMapping): FormattedValues {
  const columns = indexColumns(mapping);

  function listDistinctCells(...fields: ImportField[]): string[] {
    const cells = fields.flatMap((field) => listColumnCells(table, columns[field]));
    return [...new Set(cells)].map(toValueText);
  }

  return {
    dates: listDistinctCells('startDate', 'nextLesson').map((text) => ({
      text,
      ...readDate(text),
    })),
    amountTexts: listDistinctCells('rate', 'openingBalance'),
    times: [
      ...listDistinctCells('lessonDay', 'lessonTime'),
      ...listDistinctCells('nextLesson').map((text) => splitDateTime(text).timeText),
    ].flatMap(listClockTimes),
  };
}

function inferDateOrder({ dayFirst, monthFirst }: DateReadings): DateOrder | null {
  if (dayFirst && !monthFirst) return 'dayFirst';
  return monthFirst && !dayFirst ? 'monthFirst' : null;
}

/** Returns the non-null value that all of `values` agree on, or null if there is none. */
function findUnanimousValue<Value>(values: readonly (Value | null)[]): Value | null {
  const [first = null, ...others] = new Set(values.filter((value) => value !== null));
  return others.length === 0 ? first : null;
}

function listClockTimes(text: string): ClockTime[] {
  const tokens = parseLessonTokens(text);
  if (!tokens.isValid) return [];
  return tokens.value
    .filter((token) => token.kind === 'time')
    .flatMap(({ start, end }) => (end ? [start, end] : [start]));
}
