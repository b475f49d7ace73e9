import { normalizeText } from '../../students/names';
import { listColumnCells } from './table';
import type { Table } from './table';

/** What a column can hold, with the name that the teacher sees. */
export const FIELD_LABELS = {
  fullName: 'Student name',
  firstName: 'First name',
  lastName: 'Last name',
  instrument: 'Instrument',
  rate: 'Rate per lesson',
  lessonDay: 'Lesson day, or day and time',
  lessonTime: 'Lesson time',
  length: 'Lesson length',
  location: 'Lesson location',
  nextLesson: 'Next lesson date',
  parentName: 'Parent name',
  parentFirstName: 'Parent first name',
  parentLastName: 'Parent last name',
  email: 'Email',
  phone: 'Phone',
  school: 'School',
  grade: 'Grade',
  startDate: 'Start date',
  status: 'Status',
  openingBalance: 'Opening balance',
  sourceId: 'Student ID',
} as const;

export type ImportField = keyof typeof FIELD_LABELS;

/** The field of each column, by column index. Null leaves the column out. */
export type ColumnMapping = readonly (ImportField | null)[];

/** The indexes of each field's columns, from left to right. */
export type ColumnIndexes = Record<ImportField, readonly number[]>;

export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

/** Several columns may hold these fields: "Day 1" and "Day 2", or a parent's and a student's email. */
const REPEATABLE_FIELDS: readonly ImportField[] = [
  'lessonDay',
  'lessonTime',
  'length',
  'location',
  'parentName',
  'email',
  'phone',
];

const STUDENT = '(?:student|pupil|child)s?';
const PARENT = '(?:parent|guardian|mother|father|mom|mum|dad|payer|contact)s?';
const PARENTS = `(?:primary|billing)?(?:${PARENT})+`;
const CONTACT_OWNER = `(?:${PARENTS}|${STUDENT}|family|billing)?`;
const FIRST_NAME = '(?:first|firstname|givenname|forename)';
const LAST_NAME = '(?:last|lastname|surname|familyname)';
const LESSON = '(?:weekly|regular)?(?:lessons?)?';

/** Each pattern matches a whole title, after `toTitleKey` has reduced it to letters. */
const TITLE_PATTERNS: Record<ImportField, string> = {
  fullName: `${STUDENT}|(?:${STUDENT})?(?:full)?names?|nameof${STUDENT}`,
  firstName: `(?:${STUDENT})?${FIRST_NAME}`,
  lastName: `(?:${STUDENT})?${LAST_NAME}`,
  instrument: 'instruments?|subjects?',
  rate: `${LESSON}(?:rate|fee|price|cost)s?(?:(?:per)?lesson)?|perlesson`,
  lessonDay: `${LESSON}(?:(?:week)?days?(?:ofweek|oftheweek|(?:and)?times?)?|(?:time)?slots?|schedule)?|when`,
  lessonTime: `${LESSON}(?:start)?times?`,
  length: `(?:default)?${LESSON}(?:length|duration|minutes|mins?)(?:(?:in)?(?:minutes|mins?))?`,
  location: `${LESSON}(?:location|place|venue|room)|where`,
  nextLesson: 'nextlesson(?:date)?',
  parentName: `${PARENTS}(?:full)?(?:names?)?`,
  parentFirstName: PARENTS + FIRST_NAME,
  parentLastName: PARENTS + LAST_NAME,
  email: `${CONTACT_OWNER}e?mail(?:address)?`,
  phone: `${CONTACT_OWNER}(?:home)?(?:phone|mobile|cell|tel|telephone)+(?:number|no)?|contactnumber`,
  school: 'school(?:name)?',
  grade: '(?:school)?grade(?:level)?|schoolyear|yeargroup',
  startDate: `start(?:ed|date|edon)?|datestarted|(?:${STUDENT})?since|(?:date)?(?:joined|enrolled)|firstlesson`,
  status: `(?:${STUDENT})?status|active`,
  openingBalance:
    '(?:opening|starting|current|outstanding)?balance(?:due|owed|owing)?|(?:amount)?(?:owes|owed|owing|outstanding)|amountdue|arrears',
  sourceId: `(?:mymusicstaff)?${STUDENT}id`,
};

const TITLE_MATCHERS = IMPORT_FIELDS.map((field) => ({
  field,
  pattern: new RegExp(`^(?:${TITLE_PATTERNS[field]})$`),
}));
const PARENT_PATTERN = new RegExp(`${PARENT}|family|billing`);
const OTHER_UNIT_PATTERN =
  /\d|hour|\bhr?\b|month|\bmo\b|\bpcm\b|term|semester|quarter|year|annual|block|pack/i;
/** A title such as "Contact", "Start" or "Lesson" is ambiguous until a cell value resolves it. */
const VALUE_OVERRIDES: { titleField: ImportField; valuePattern: RegExp; field: ImportField }[] = [
  { titleField: 'parentName', valuePattern: /^\S+@\S+$/, field: 'email' },
  { titleField: 'parentName', valuePattern: /^[\d +().-]{6,}$/, field: 'phone' },
  { titleField: 'startDate', valuePattern: /^\d\d?(?::\d\d| ?[ap]m$)/i, field: 'lessonTime' },
  { titleField: 'lessonDay', valuePattern: /^\d+ ?min\w*$/i, field: 'length' },
];
const MAX_TITLE_LENGTH = 60;

/** Guesses each column's field from its title. */
export function matchColumns(titles: readonly string[]): ColumnMapping {
  return dropRepeatedFields(titles.map(matchTitle));
}

/** Guesses each column's field from its title and its first value. */
export function matchTableColumns(table: Table): ColumnMapping {
  const fields = table.titles.map(matchTitle).map((field, columnIndex) => {
    const [firstValue = ''] = listColumnCells(table, [columnIndex]);
    const override = VALUE_OVERRIDES.find(
      ({ titleField, valuePattern }) => titleField === field && valuePattern.test(firstValue),
    );
    return override?.field ?? field;
  });
  return dropRepeatedFields(fields);
}

/** Assigns `field` to the column at `columnIndex`, and removes a non-repeatable field from any other. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  return mapping.map((current, index) => {
    if (index === columnIndex) return field;
    return isExclusive && current === field ? null : current;
  });
}

export function indexColumns(mapping: ColumnMapping): ColumnIndexes {
  const entries = IMPORT_FIELDS.map((field) => [
    field,
    mapping.flatMap((columnField, index) => (columnField === field ? [index] : [])),
  ]);
  return Object.fromEntries(entries) as ColumnIndexes;
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.includes('fullName') || mapping.includes('firstName');
}

export function isParentTitle(title: string): boolean {
  return PARENT_PATTERN.test(toTitleKey(title));
}

function dropRepeatedFields(fields: ColumnMapping): ColumnMapping {
  return fields.map((field, index) =>
    field && (REPEATABLE_FIELDS.includes(field) || fields.indexOf(field) === index) ? field : null,
  );
}

function matchTitle(title: string): ImportField | null {
  if (title.length > MAX_TITLE_LENGTH) return null;
  // A remark in brackets is usually a unit: "Length (min)".
  const keys = [title, title.replace(/[([].*[)\]]/, '')].map(toTitleKey).filter(Boolean);
  const matcher = TITLE_MATCHERS.find(({ pattern }) => keys.some((key) => pattern.test(key)));
  // "Rate (per hour)" and "Price (10 lessons)" are not the price of one lesson.
  if (matcher?.field === 'rate' && OTHER_UNIT_PATTERN.test(title)) return null;
  return matcher?.field ?? null;
}

function toTitleKey(title: string): string {
  return normalizeText(title).replace(/[^a-z]/g, '');
}
