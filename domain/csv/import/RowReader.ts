import type { ParseResult } from '../../result';
import type { ColumnMapping, ImportField } from './columns';
import type { TableRow } from './table';

export interface Problem {
  rowNumber: number;
  /** Null if the problem concerns the whole row or a column that the file lacks. */
  columnIndex: number | null;
  /** The field whose value could not be read, if any. */
  field?: ImportField | null;
  /** Written for the user. */
  message: string;
}

type CellParser<Value> = (text: string) => ParseResult<Value>;

/** Placeholders that denote an absent value. */
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|n\/?a|none|tb[acd])$/i;
const EXPONENT_PATTERN = /^-?\d(?:\.\d+)?e[+-]?\d\d?$/i;
/** No valid value is longer, and the limit bounds the parsers' backtracking. */
const MAX_VALUE_LENGTH = 300;

/** Prepares a cell for a value parser: plain digits and letters, and '' for a placeholder. */
export function toValueText(cell: string): string {
  if (PLACEHOLDER_PATTERN.test(cell)) return '';
  if (EXPONENT_PATTERN.test(cell)) return String(Number(cell));
  return cell.slice(0, MAX_VALUE_LENGTH).normalize('NFKC');
}

/** Reads the cells of one row and collects their problems. An undefined index reads as empty. */
export class RowReader {
  readonly problems: Problem[] = [];

  constructor(
    readonly row: TableRow,
    private readonly mapping: ColumnMapping,
  ) {}

  /** Returns the cell unchanged, or null if it is empty or longer than `maxLength`. */
  readText(columnIndex: number | undefined, maxLength: number): string | null {
    const cell = this.getCell(columnIndex);
    if (cell.length <= maxLength) return cell || null;
    this.addProblem(columnIndex, `Use ${maxLength} characters or fewer.`);
    return null;
  }

  /** Returns the parsed cell, or null if it is empty, a placeholder or invalid. */
  readValue<Value>(columnIndex: number | undefined, parse: CellParser<Value>): Value | null {
    const text = toValueText(this.readText(columnIndex, MAX_VALUE_LENGTH) ?? '');
    if (text === '') return null;
    const result = parse(text);
    if (result.isValid) return result.value;
    this.addProblem(columnIndex, result.message);
    return null;
  }

  hasValue(columnIndex: number | undefined): boolean {
    return toValueText(this.getCell(columnIndex)) !== '';
  }

  hasProblem(columnIndex: number | undefined): boolean {
    return this.problems.some((problem) => problem.columnIndex === columnIndex);
  }

  /** Keeps only the first problem of each cell. */
  addProblem(columnIndex: number | undefined, message: string): void {
    if (this.hasProblem(columnIndex)) return;
    this.problems.push({
      rowNumber: this.row.rowNumber,
      columnIndex: columnIndex ?? null,
      field: columnIndex === undefined ? null : this.mapping[columnIndex],
      message,
    });
  }

  private getCell(columnIndex: number | undefined): string {
    return columnIndex === undefined ? '' : (this.row.cells[columnIndex] ?? '');
  }
}
