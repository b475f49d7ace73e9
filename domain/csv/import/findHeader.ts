import { hasNameColumn, matchColumns } from './columns';
import { MAX_COLUMN_COUNT } from './limits';

/** The header is searched for in this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

interface HeaderMatch {
  rowIndex: number;
  matchCount: number;
}

/** Finds the first row with the most known column titles, or returns null if no row is a header. */
export function findHeader(rows: readonly (readonly string[])[]): HeaderMatch | null {
  let bestMatch: HeaderMatch | null = null;
  for (const [rowIndex, cells] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const mapping = matchColumns(cells.slice(0, MAX_COLUMN_COUNT));
    const matchCount = new Set(mapping.filter(Boolean)).size;
    // One match can be a value, such as "Active" or "School", unless it is a name title.
    const isHeader = matchCount > 1 ? !hasValueCell(cells, matchCount) : hasNameColumn(mapping);
    if (isHeader && matchCount > (bestMatch?.matchCount ?? 0)) bestMatch = { rowIndex, matchCount };
  }
  return bestMatch;
}

/** Detects a data row such as "Ada, Active, 30 min, School", whose values resemble titles. */
function hasValueCell(cells: readonly string[], matchCount: number): boolean {
  return matchCount <= 3 && cells.some((cell) => /^\s*\d+(?::\d\d)?(?: ?min\w*)?\s*$|@/.test(cell));
}
