import { memoizeByObject } from '../../memoize';

export interface TableRow {
  /** The row's number in a spreadsheet, starting at 1. */
  rowNumber: number;
  cells: readonly string[];
}

/** The data rows of a file. Blank, title and total rows are not among them. */
export interface Table {
  /** One title per column: the header's text, or "Column 3" where there is none. */
  titles: readonly string[];
  hasHeader: boolean;
  rows: readonly TableRow[];
}

export interface CellAddress {
  rowNumber: number;
  columnIndex: number;
}

interface ColumnSample {
  columnIndex: number;
  title: string;
  samples: string[];
}

const SAMPLE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 40;

export function createTitles(headerCells: readonly string[], columnCount: number): string[] {
  return Array.from(
    { length: columnCount },
    (_, index) => headerCells[index] || `Column ${index + 1}`,
  );
}

/** Turns the first row into the header, for a table whose titles were not recognized. */
export function promoteFirstRow({ titles, rows }: Table): Table {
  const [header, ...dataRows] = rows;
  return {
    titles: createTitles(header?.cells ?? [], titles.length),
    hasHeader: true,
    rows: dataRows,
  };
}

/** Lists the non-empty cells of the columns at `columnIndexes`. */
export function listColumnCells({ rows }: Table, columnIndexes: readonly number[]): string[] {
  return rows.flatMap(({ cells }) => columnIndexes.flatMap((index) => cells[index] || []));
}

/** Lists the columns that have values, each with its first few distinct ones. */
export const listColumnSamples = memoizeByObject((table: Table): ColumnSample[] =>
  table.titles.flatMap((title, columnIndex) => {
    const samples = [...new Set(listColumnCells(table, [columnIndex]))]
      .slice(0, SAMPLE_COUNT)
      .map((cell) =>
        cell.length > MAX_SAMPLE_LENGTH ? `${cell.slice(0, MAX_SAMPLE_LENGTH)}…` : cell,
      );
    return samples.length > 0 ? [{ columnIndex, title, samples }] : [];
  }),
);

export function getCell({ rows }: Table, { rowNumber, columnIndex }: CellAddress): string {
  return rows.find((row) => row.rowNumber === rowNumber)?.cells[columnIndex] ?? '';
}

/** Returns "Row 7, Rate". */
export function describeCell({ titles }: Table, { rowNumber, columnIndex }: CellAddress): string {
  return `Row ${rowNumber}, ${titles[columnIndex]}`;
}

export function replaceCell(table: Table, address: CellAddress, text: string): Table {
  const rows = table.rows.map((row) => {
    if (row.rowNumber !== address.rowNumber) return row;
    const cells = [...row.cells];
    cells[address.columnIndex] = text.trim();
    return { ...row, cells };
  });
  return { ...table, rows };
}
