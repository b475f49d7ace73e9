import Papa from 'papaparse';
import { toAmountText } from '../../money/amount';
import type { Amount } from '../../money/amount';
import { escapeText } from '../textEscape';

/** An amount is written unescaped, so that a negative one is a number in a spreadsheet. */
export type CsvCell = string | null | { amount: Amount };

/** Excel reads a file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const DECIMAL_COMMA_PATTERN = /^-?\d+,\d\d$/;

/** Writes `rows` as spreadsheets expect them in a locale with `decimalSeparator`. */
export function writeCsv(rows: readonly (readonly CsvCell[])[], decimalSeparator: string): string {
  const textRows = rows.map((cells) => cells.map((cell) => formatCell(cell, decimalSeparator)));
  const csv = Papa.unparse(textRows, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    // Quotes stop a spreadsheet that splits on another delimiter from starting a cell mid-text.
    quotes: (text: string) => /[,;\t]/.test(text) && !DECIMAL_COMMA_PATTERN.test(text),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (cell === null) return '';
  return typeof cell === 'string' ? escapeText(cell) : toAmountText(cell.amount, decimalSeparator);
}
