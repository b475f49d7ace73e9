import Papa from 'papaparse';
import type { ParseResult } from '../../result';
import { unescapeText } from '../textEscape';
import { WEEKDAY_NAMES } from '../weekdayNames';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './findHeader';
import {
  MAX_BYTE_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  TOO_LARGE_MESSAGE,
  TOO_MANY_COLUMNS_MESSAGE,
  TOO_MANY_ROWS_MESSAGE,
} from './limits';
import { createTitles } from './table';
import type { Table, TableRow } from './table';

const DELIMITERS = ['\t', ',', ';', '|'];
/** Papa Parse's `preview` counts rows, and a stray quote makes one row of the whole text. */
const DELIMITER_SAMPLE_LENGTH = 32_000;
/** A cell of only these characters is a blank, a rule or a code fence. */
const FILLER_PATTERN = /^[\s\-–—_=*`]*$/;
const TOTAL_LABEL_PATTERN = /\b(?:sub)?totals?\b|^sum:?$/i;
const DAY_HEADING_PATTERN = new RegExp(`^(?:${WEEKDAY_NAMES.join('|')})s?:?$`, 'i');
/** Matches a tab-separated cell whose opening quote closes before its end: "Für Elise" next. */
const LITERAL_QUOTE_CELL_PATTERN = /(^|\t)("[^"\t\n]+" *[^"\s][^\t\n]*)/gm;

/** Reads CSV text or pasted spreadsheet cells. */
export function readTable(sourceText: string): ParseResult<Table> {
  if (sourceText.length > MAX_BYTE_COUNT) return { isValid: false, message: TOO_LARGE_MESSAGE };
  // Papa Parse takes one kind of line end, and reads a quote after a space as text.
  const text = sourceText.replace(/\r\n?/g, '\n').replace(/([,;]) "(?!")/g, '$1"');
  const delimiter = chooseDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const { data, errors } = Papa.parse<string[]>(
    delimiter === '\t' ? escapeLiteralQuotes(text) : text,
    {
      delimiter,
      newline: '\n',
    },
  );
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const message = `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark ("). Remove it and try again.`;
    return { isValid: false, message };
  }
  const rows = data.flatMap((cells, index) =>
    cells.every((cell) => FILLER_PATTERN.test(cell)) ? [] : [{ rowNumber: index + 1, cells }],
  );
  if (rows.length > 2 * MAX_ROW_COUNT) return { isValid: false, message: TOO_MANY_ROWS_MESSAGE };
  return createTable(rows.map((row) => ({ ...row, cells: row.cells.map(cleanCell) })));
}

/** Prefers the delimiter that yields the best header, because a title row misleads Papa Parse's guess. */
function chooseDelimiter(text: string): string {
  const options = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
  const matchCounts = DELIMITERS.map(
    (delimiter) =>
      findHeader(Papa.parse<string[]>(text, { ...options, delimiter }).data)?.matchCount ?? 0,
  );
  const bestCount = Math.max(...matchCounts);
  const bestDelimiters = DELIMITERS.filter((_, index) => matchCounts[index] === bestCount);
  const guess = Papa.parse(text, { ...options, delimitersToGuess: bestDelimiters });
  // A failed guess means one column, where a comma is part of the name: "Okafor, Ada".
  const hasGuessFailed = guess.errors.some(({ type }) => type === 'Delimiter');
  return hasGuessFailed ? (bestDelimiters[0] ?? '\t') : guess.meta.delimiter;
}

/** A spreadsheet copies quotes to the clipboard unescaped, unless their cell has several lines. */
function escapeLiteralQuotes(text: string): string {
  return text.replace(
    LITERAL_QUOTE_CELL_PATTERN,
    (_, prefix: string, cell: string) => `${prefix}"${cell.replaceAll('"', '""')}"`,
  );
}

function createTable(rows: readonly TableRow[]): ParseResult<Table> {
  const headerIndex = findHeader(rows.map(({ cells }) => cells))?.rowIndex ?? -1;
  const headerCells = rows[headerIndex]?.cells;
  const headerText = headerCells?.join();
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(
      ({ cells }) => cells.join() !== headerText && !isTotalRow(cells) && !isDayHeading(cells),
    );
  if (dataRows.length === 0) {
    const message = 'There are no students in this list. It needs one row for each student.';
    return { isValid: false, message };
  }
  if (dataRows.length > MAX_ROW_COUNT) return { isValid: false, message: TOO_MANY_ROWS_MESSAGE };
  const usedColumnCount = Math.max(...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  if (usedColumnCount > MAX_COLUMN_COUNT) {
    return { isValid: false, message: TOO_MANY_COLUMNS_MESSAGE };
  }
  // Cells beyond the header come from a stray delimiter, unless the header is a lone heading.
  const headerLength = headerCells?.length ?? 0;
  const columnCount = headerLength > 1 ? Math.min(usedColumnCount, headerLength) : usedColumnCount;
  const titles = createTitles(headerCells ?? [], columnCount);
  return { isValid: true, value: { titles, hasHeader: headerIndex >= 0, rows: dataRows } };
}

function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const text = cell
    .replace(/[\t\n\u00A0\u202F]+/g, ' ')
    .replace(/[\0-\x1F\u200B\uFEFF]/g, '')
    .trim();
  return unescapeText(text.normalize('NFC'));
}

/** A total row has a label such as "Total owed" and otherwise no words. */
function isTotalRow(cells: readonly string[]): boolean {
  const wordCells = cells.filter((cell) => TOTAL_LABEL_PATTERN.test(cell) || /^\D+$/.test(cell));
  return wordCells.length === 1 && TOTAL_LABEL_PATTERN.test(wordCells[0] ?? '');
}

/** A timetable groups its students below rows that hold only a weekday. */
function isDayHeading(cells: readonly string[]): boolean {
  return cells.length > 1 && DAY_HEADING_PATTERN.test(cells.join(''));
}
