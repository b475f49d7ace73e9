import { MAX_LENGTH } from '../../records/fields';
import { splitFullName } from '../../students/names';
import { indexColumns, isParentTitle } from './columns';
import type { ColumnIndexes, ColumnMapping } from './columns';
import type { StudentDraft } from './draft';
import type { Formats } from './formats';
import { mergeDrafts } from './mergeDrafts';
import { parseAmountCell } from './parsers/amount';
import { parseDate } from './parsers/date';
import { parseEmail, parseStatus } from './parsers/text';
import { readSlots } from './readSlots';
import { RowReader } from './RowReader';
import type { Table } from './table';

/** A spreadsheet shortens a long number to "4.93056E+11", which loses digits. */
const SHORTENED_NUMBER_PATTERN = /^\d[.,]\d+E\+\d+$/i;

/** Reads one draft per student, in the order of their first rows. */
export function readDrafts(table: Table, mapping: ColumnMapping, formats: Formats): StudentDraft[] {
  const { email, phone, ...otherColumns } = indexColumns(mapping);
  const columns = {
    ...otherColumns,
    email: sortParentFirst(email, table),
    phone: sortParentFirst(phone, table),
  };
  // A row with text only in columns that are left out is a remark, not a student.
  const rows = table.rows.filter(({ cells }) =>
    mapping.some((field, index) => field && cells[index]),
  );
  const rowDrafts = rows.map((row) => {
    const reader = new RowReader(row, mapping);
    if (row.cells.slice(table.titles.length).some(Boolean)) {
      reader.addProblem(
        undefined,
        'This row has more cells than there are columns. Look for a stray comma in the file.',
      );
    }
    return readRow(reader, columns, formats);
  });
  return mergeDrafts(rowDrafts, columns);
}

/** Invoices go to the parent, so a student's own address or number is only the fallback. */
function sortParentFirst(columnIndexes: readonly number[], { titles }: Table): number[] {
  const parentIndexes = columnIndexes.filter((index) => isParentTitle(titles[index] ?? ''));
  return [...new Set([...parentIndexes, ...columnIndexes])];
}

function readRow(reader: RowReader, columns: ColumnIndexes, formats: Formats): StudentDraft {
  const { groupSeparator, dateOrder } = formats;
  return {
    rowNumber: reader.row.rowNumber,
    sourceId: reader.readText(columns.sourceId[0], MAX_LENGTH.id),
    ...readName(reader, columns),
    instrument: reader.readText(columns.instrument[0], MAX_LENGTH.instrument),
    parentName: readParentName(reader, columns),
    parentEmail: reader.readValue(
      columns.email.find((index) => reader.hasValue(index)),
      parseEmail,
    ),
    parentPhone: readPhone(reader, columns),
    school: reader.readText(columns.school[0], MAX_LENGTH.label),
    grade: reader.readText(columns.grade[0], MAX_LENGTH.name),
    startDate: reader.readValue(columns.startDate[0], (text) => parseDate(text, dateOrder)),
    rate: reader.readValue(columns.rate[0], (text) => parseAmountCell(text, { groupSeparator })),
    status: reader.readValue(columns.status[0], parseStatus),
    openingBalance:
      reader.readValue(columns.openingBalance[0], (text) =>
        parseAmountCell(text, { groupSeparator, allowsNegative: true }),
      ) || null,
    slots: readSlots(reader, columns, formats),
    problems: reader.problems,
  };
}

function readName(
  reader: RowReader,
  columns: ColumnIndexes,
): Pick<StudentDraft, 'firstName' | 'lastName'> {
  const fullName = reader.readText(columns.fullName[0], MAX_LENGTH.name) ?? '';
  const firstName = reader.readText(columns.firstName[0], MAX_LENGTH.name) ?? '';
  const lastName = reader.readText(columns.lastName[0], MAX_LENGTH.name) ?? '';
  const name = combineNames(fullName, firstName, lastName);
  if (name.firstName === '') {
    reader.addProblem(columns.firstName[0] ?? columns.fullName[0], 'Type the student’s name.');
  }
  return name;
}

function combineNames(
  fullName: string,
  firstName: string,
  lastName: string,
): Pick<StudentDraft, 'firstName' | 'lastName'> {
  if (!fullName || (firstName && lastName)) return { firstName, lastName };
  // Beside a last name or a first name column, "Name" may hold only the other part.
  if (!fullName.includes(lastName)) return { firstName: fullName, lastName };
  if (!fullName.includes(firstName)) return { firstName, lastName: fullName };
  return splitFullName(fullName);
}

function readParentName(reader: RowReader, columns: ColumnIndexes): string | null {
  const joinedName = [columns.parentFirstName[0], columns.parentLastName[0]]
    .flatMap((index) => reader.readText(index, MAX_LENGTH.name) ?? [])
    .join(' ');
  if (joinedName.length > MAX_LENGTH.name) {
    reader.addProblem(columns.parentLastName[0], 'The parent’s name is too long.');
  }
  const nameIndex = columns.parentName.find((index) => reader.row.cells[index]);
  return reader.readText(nameIndex, MAX_LENGTH.name) ?? (joinedName || null);
}

function readPhone(reader: RowReader, columns: ColumnIndexes): string | null {
  const columnIndex = columns.phone.find((index) => reader.hasValue(index));
  const phone = reader.readText(columnIndex, MAX_LENGTH.phone);
  if (phone && SHORTENED_NUMBER_PATTERN.test(phone)) {
    reader.addProblem(columnIndex, 'The spreadsheet shortened this number. Type it in full.');
  }
  return phone;
}
