import { getEarlier } from '../../dates/calendar';
import { MAX_LENGTH } from '../../records/fields';
import { normalizeText } from '../../students/names';
import { FIELD_LABELS } from './columns';
import type { ColumnIndexes } from './columns';
import type { StudentDraft } from './draft';
import { NameIndex } from './NameIndex';

/** A student has one of each, and picking between two values would change the bill. */
const BILLING_FIELDS = ['rate', 'status', 'openingBalance'] as const;
const TEXT_FIELDS = ['parentName', 'parentEmail', 'parentPhone', 'school', 'grade'] as const;

/** Merges the rows of a repeated student into the first one, which it mutates. */
export function mergeDrafts(
  rowDrafts: readonly StudentDraft[],
  columns: ColumnIndexes,
): StudentDraft[] {
  const index = new NameIndex<StudentDraft>();
  const drafts: StudentDraft[] = [];
  for (const rowDraft of rowDrafts) {
    const earlierDraft = rowDraft.firstName ? index.findSamePerson(rowDraft) : undefined;
    if (earlierDraft) {
      mergeRow(earlierDraft, rowDraft, columns);
    } else {
      index.add(rowDraft);
      drafts.push(rowDraft);
    }
  }
  return drafts;
}

function mergeRow(draft: StudentDraft, row: StudentDraft, columns: ColumnIndexes): void {
  draft.slots.push(...row.slots);
  draft.problems.push(...row.problems);
  for (const field of BILLING_FIELDS) {
    if (draft[field] === null || row[field] === null || draft[field] === row[field]) continue;
    draft.problems.push({
      rowNumber: row.rowNumber,
      columnIndex: columns[field][0] ?? null,
      message: `Row ${draft.rowNumber} gives this student another ${FIELD_LABELS[field].toLowerCase()}. Make them match.`,
    });
  }
  draft.rate ??= row.rate;
  draft.status ??= row.status;
  draft.openingBalance ??= row.openingBalance;
  for (const field of TEXT_FIELDS) draft[field] ??= row[field];
  if (row.startDate) draft.startDate = getEarlier(draft.startDate ?? row.startDate, row.startDate);
  if (row.instrument) addInstrument(draft, row.instrument, row.rowNumber, columns);
}

function addInstrument(
  draft: StudentDraft,
  instrument: string,
  rowNumber: number,
  columns: ColumnIndexes,
): void {
  if (toWordKey(draft.instrument ?? '').includes(toWordKey(instrument))) return;
  const instruments = draft.instrument ? `${draft.instrument}, ${instrument}` : instrument;
  if (instruments.length <= MAX_LENGTH.instrument) {
    draft.instrument = instruments;
    return;
  }
  draft.problems.push({
    rowNumber,
    columnIndex: columns.instrument[0] ?? null,
    message: `Together, this student’s instruments can use ${MAX_LENGTH.instrument} characters.`,
  });
}

/** Delimits every word with spaces, so that "Bassoon" does not contain "Bass". */
function toWordKey(text: string): string {
  return ` ${normalizeText(text.replace(/[,/&+]/g, ' '))} `;
}
