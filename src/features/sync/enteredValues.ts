import type { CalendarDate, Month, Weekday } from '../../../domain/dates/calendar';
import type { TimeOfDay } from '../../../domain/dates/time';
import type { Edit, RecordWrite } from '../../../domain/edits/edit';
import type { Formatters } from '../../../domain/formatters';

interface EnteredValue {
  label: string;
  text: string;
}

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;

/** The fields that a teacher enters, in display order. Ids and derived fields are omitted. */
const FIELD_LABELS = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  instrument: 'Instrument',
  contact: 'Contact',
  startDate: 'Start date',
  school: 'School',
  grade: 'Grade',
  parentName: 'Parent',
  parentEmail: 'Parent email',
  parentPhone: 'Parent phone',
  ratePerLesson: 'Rate per lesson',
  weekday: 'Day',
  actualDate: 'Date',
  startTime: 'Time',
  lengthMin: 'Length',
  location: 'Location',
  fee: 'Fee',
  status: 'Status',
  cancelOutcome: 'Cancelled fee',
  covered: 'Covered',
  homework: 'Homework',
  label: 'For',
  amount: 'Amount',
  paidOn: 'Paid on',
  method: 'Method',
  billMonth: 'Month',
  note: 'Note',
  studioName: 'Studio name',
  currency: 'Currency',
  timeZone: 'Time zone',
  morningTime: 'Morning list',
  preAlertMin: 'Alert before a lesson',
  chimeMin: 'Chime before the end',
  contactEmail: 'Contact email',
  contactPhone: 'Contact phone',
  invoiceDueDays: 'Days to pay',
  paymentInstructions: 'Payment instructions',
} satisfies Partial<Record<KeysOfUnion<RecordWrite['fields']>, string>>;

type FieldName = keyof typeof FIELD_LABELS;

const FIELD_NAMES = Object.keys(FIELD_LABELS) as FieldName[];

function formatField(name: FieldName, value: unknown, formatters: Formatters): string {
  const text = String(value);
  switch (name) {
    case 'ratePerLesson':
    case 'fee':
    case 'amount':
      return formatters.formatAmount(Number(value));
    case 'startDate':
    case 'actualDate':
    case 'paidOn':
      return formatters.formatDate(value as CalendarDate);
    case 'billMonth':
      return formatters.formatMonth(value as Month);
    case 'startTime':
    case 'morningTime':
      return formatters.formatTime(value as TimeOfDay);
    case 'weekday':
      return formatters.formatWeekday(value as Weekday);
    case 'lengthMin':
    case 'preAlertMin':
    case 'chimeMin':
      return `${text} min`;
    case 'cancelOutcome':
      return value === 'rollover' ? 'Rolled over' : 'Waived';
    case 'status':
    case 'method':
      return text.charAt(0).toUpperCase() + text.slice(1);
    default:
      return text;
  }
}

/** Lists the non-empty values that `edit` writes, labelled and formatted for display. */
export function listEnteredValues(edit: Edit, formatters: Formatters): EnteredValue[] {
  return edit.writes.flatMap((write) => {
    const fields: Record<string, unknown> = write.fields;
    return FIELD_NAMES.filter((name) => (fields[name] ?? '') !== '').map((name) => ({
      label: FIELD_LABELS[name],
      text: formatField(name, fields[name], formatters),
    }));
  });
}
