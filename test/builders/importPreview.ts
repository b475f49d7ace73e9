import { readFileSync } from 'node:fs';
import path from 'node:path';
import { matchTableColumns } from '../../domain/csv/import/columns';
import { detectFormats, resolveFormats } from '../../domain/csv/import/formats';
import type { FormatAnswers } from '../../domain/csv/import/formats';
import { importStudents } from '../../domain/csv/import/importCommands';
import { previewImport } from '../../domain/csv/import/preview';
import type { ImportOptions } from '../../domain/csv/import/preview';
import { readDrafts } from '../../domain/csv/import/readDrafts';
import { readTable } from '../../domain/csv/import/readTable';
import { describeCell } from '../../domain/csv/import/table';
import { TestStudio } from './testStudio';

type PreviewOptions = Partial<ImportOptions> & { studio?: TestStudio; answers?: FormatAnswers };

export function readImportFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/import', fileName), 'utf8');
}

export function readValidTable(text: string) {
  const table = readTable(text);
  if (!table.isValid) throw new Error(`readTable refused the text: ${table.message}`);
  return table.value;
}

export function detectTextFormats(text: string) {
  const table = readValidTable(text);
  return detectFormats(table, matchTableColumns(table));
}

/** Runs the import up to its preview. `problems` has the form "Row 2, Rate: message". */
export function previewText(text: string, options: PreviewOptions = {}) {
  const { studio = new TestStudio(), answers = {}, ...importOptions } = options;
  const table = readValidTable(text);
  const formats = resolveFormats(detectTextFormats(text), answers);
  if (!formats) throw new Error('options.answers leaves a format question open.');
  const drafts = readDrafts(table, matchTableColumns(table), formats);
  const preview = previewImport(drafts, studio.getStudio(), {
    defaults: { rate: null, lengthMin: null, instrument: null },
    billFrom: studio.today,
    remainingStudentCount: Infinity,
    excludedRowNumbers: new Set(),
    ...importOptions,
  });
  const problems = preview.entries
    .flatMap((entry) => (entry.kind === 'invalid' ? entry.problems : []))
    .map(({ rowNumber, columnIndex, message }) =>
      columnIndex === null
        ? `Row ${rowNumber}: ${message}`
        : `${describeCell(table, { rowNumber, columnIndex })}: ${message}`,
    );
  return { ...preview, problems };
}

/** Imports `text` into `studio` and returns the import's id. */
export function importText(
  studio: TestStudio,
  text: string,
  { createdAt = 0, ...options }: Partial<ImportOptions> & { createdAt?: number } = {},
) {
  const { students } = previewText(text, { studio, ...options });
  const { today } = studio;
  const importId = studio.createId();
  const billFrom = options.billFrom ?? today;
  studio.applyEdits(...importStudents(students, { importId, billFrom, today, createdAt }));
  return importId;
}

/** Builds a valid list of `studentCount` distinct students with one weekly lesson each. */
export function buildRosterCsv(studentCount: number, emailDomain = 'example.com') {
  const rows = Array.from(
    { length: studentCount },
    (_, index) =>
      `Student ${index + 1},Piano,family${index + 1}@${emailDomain},40,Tue ${13 + (index % 8)}:00,30`,
  );
  return ['Name,Instrument,Email,Rate,Lesson,Length', ...rows].join('\n');
}
