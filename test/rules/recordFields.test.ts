import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, serverTimestamp, Timestamp, updateDoc } from 'firebase/firestore';
import { MAX_DATE, MIN_DATE } from '../../domain/dates/calendar';
import { applyWrite } from '../../domain/edits/edit';
import type { RecordWrite } from '../../domain/edits/edit';
import { addTrial } from '../../domain/edits/trialCommands';
import { MAX_AMOUNT } from '../../domain/money/amount';
import { MAX_LENGTH } from '../../domain/records/fields';
import { MAX_INVOICE_DUE_DAYS } from '../../domain/records/teacher';
import { PAID_PLAN } from '../builders/plans';
import { TUESDAY_SLOT } from '../builders/testStudio';
import { seedDocuments, seedTeacher, setUpRulesEnvironment } from './rulesEnvironment';
import { buildSampleStudio, LESSON_ID, LESSON_TIME, TRIAL_PROFILE } from './sampleStudio';

const RECORD_IDS = {
  teachers: 'teacher',
  students: 'mia',
  slots: 'mia-0',
  occurrences: LESSON_ID,
  trialLessons: 'trial',
  payments: 'payment',
  adjustments: 'adjustment',
};

type Collection = keyof typeof RECORD_IDS;

const COLLECTIONS = Object.keys(RECORD_IDS) as Collection[];
const DATES = [
  MIN_DATE,
  MAX_DATE,
  '2028-02-29',
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-01-00',
  '1949-12-31',
  '2100-01-01',
  '2027-3-1',
];
const MONTHS = ['1950-01', '2099-12', '2027-13', '2027-03-01'];
const TIMES = ['00:00', '23:59', '24:00', '9:00', '09:00\n'];
const AMOUNTS = [0, -0, -1, 12.5, MAX_AMOUNT, MAX_AMOUNT + 1, -MAX_AMOUNT, -MAX_AMOUNT - 1, '40'];
const LESSON_LENGTHS = [14, 15, 180, 181, 30.5];
const EMAILS = [
  'o’neil+a@müller.example',
  'a@b',
  'a@b.c, d@e.f',
  'a@b.c\nBcc: d',
  'a\\b@c.d',
  `${'a'.repeat(251)}@b.c`,
];
const REVISION = { ...TUESDAY_SLOT, beforeWeek: '2027-03-08' };

function listTexts(maxLength: number) {
  return ['', 'é'.repeat(maxLength), '🎹'.repeat(maxLength / 2), 'a'.repeat(maxLength + 1)];
}

/** Values on both sides of each limit. Every field is also tried with null, a number and a map. */
const FIELD_VALUES: Record<Collection, Record<string, unknown[]>> = {
  teachers: {
    studioName: listTexts(MAX_LENGTH.name),
    currency: ['EUR', 'eur', 'EURO'],
    timeZone: listTexts(64),
    locale: ['zh-Hant-TW', 'en_US'],
    isMorningListEnabled: [false],
    morningTime: TIMES,
    preAlertMin: [10, 15, 20, 30],
    chimeMin: [5, 10, 15],
    contactEmail: EMAILS,
    contactPhone: listTexts(MAX_LENGTH.phone),
    invoiceDueDays: [-1, 0, MAX_INVOICE_DUE_DAYS, MAX_INVOICE_DUE_DAYS + 1],
    paymentInstructions: listTexts(MAX_LENGTH.note),
  },
  students: {
    firstName: listTexts(MAX_LENGTH.name),
    lastName: listTexts(MAX_LENGTH.name),
    instrument: listTexts(MAX_LENGTH.instrument),
    startDate: DATES,
    school: listTexts(MAX_LENGTH.label),
    grade: listTexts(MAX_LENGTH.name),
    parentName: listTexts(MAX_LENGTH.name),
    parentEmail: EMAILS,
    parentPhone: listTexts(MAX_LENGTH.phone),
    ratePerLesson: AMOUNTS,
    rateHistory: [[{ beforeDate: MAX_DATE, ratePerLesson: 0 }], [{ beforeDate: MAX_DATE }], [7]],
    status: ['archived', 'active', 'paused'],
    importId: ['a-b_1', 'a/b', ...[0, 1].map((extra) => 'a'.repeat(MAX_LENGTH.id + extra))],
    createdAt: [Date.now(), 0.5],
  },
  slots: {
    weekday: [0, 1, 8],
    startTime: TIMES,
    lengthMin: LESSON_LENGTHS,
    location: listTexts(MAX_LENGTH.label),
    validFrom: DATES,
    earliestValidFrom: DATES,
    validTo: DATES,
    revisions: [[REVISION], [{ ...REVISION, weekday: 8 }], [TUESDAY_SLOT]],
    isDeleted: [true],
  },
  occurrences: {
    scheduledDate: DATES,
    actualDate: DATES,
    startTime: TIMES,
    lengthMin: LESSON_LENGTHS,
    fee: AMOUNTS,
    status: ['attended', 'absent', 'scheduled', 'late'],
    covered: listTexts(MAX_LENGTH.lessonNotes),
    homework: listTexts(MAX_LENGTH.lessonNotes),
  },
  trialLessons: {
    name: listTexts(MAX_LENGTH.name),
    contact: listTexts(MAX_LENGTH.email),
    instrument: listTexts(MAX_LENGTH.instrument),
  },
  payments: {
    amount: AMOUNTS,
    paidOn: DATES,
    method: ['cash', 'bank', 'card', 'other', 'cheque'],
    billMonth: MONTHS,
    note: listTexts(MAX_LENGTH.note),
  },
  adjustments: {
    amount: AMOUNTS,
    billMonth: MONTHS,
    label: listTexts(MAX_LENGTH.label),
    isOpeningBalance: [true],
    createdOn: DATES,
  },
};

const studio = buildSampleStudio();
let teacher: Awaited<ReturnType<typeof seedTeacher>>;

function getRef(collection: Collection) {
  const { teacherRef } = teacher;
  return collection === 'teachers'
    ? teacherRef
    : doc(teacherRef, collection, RECORD_IDS[collection]);
}

setUpRulesEnvironment();

beforeAll(async () => {
  teacher = await seedTeacher(studio);
});

describe.each(COLLECTIONS)('%s', (collection) => {
  const id = RECORD_IDS[collection];

  test.each(Object.entries(FIELD_VALUES[collection]))(
    'the rules and the schema accept the same values of %s',
    async (field, values) => {
      for (const value of [...values, null, 7, { key: 1 }]) {
        const write = { collection, id, fields: { [field]: value } } as RecordWrite;
        const isValid = applyWrite(studio.index.getRecord(collection, id), write) !== undefined;
        const isAccepted = await teacher.commitFields(collection, id, write.fields).then(
          () => true,
          () => false,
        );
        expect({ value, isAccepted }).toEqual({ value, isAccepted: isValid });
      }
    },
  );

  test('denies an unknown field', () =>
    assertFails(teacher.commitFields(collection, id, { colour: 'red' })));

  test('requires the server’s time in syncedAt', async () => {
    await assertSucceeds(updateDoc(getRef(collection), { syncedAt: serverTimestamp() }));
    await assertFails(updateDoc(getRef(collection), { syncedAt: Timestamp.fromMillis(0) }));
    await assertFails(updateDoc(getRef(collection), { syncedAt: deleteField() }));
  });
});

test.each<[Collection, object]>([
  ['teachers', { plan: 'pro' }],
  ['teachers', { planExpiresAt: PAID_PLAN.planExpiresAt }],
  ['teachers', { isDeleting: true }],
  ['teachers', { authSubject: 'another' }],
  ['teachers', { enrollmentLink: { token: 'token', enabled: true } }],
  ['students', { familyId: 'chen' }],
])('denies a server-owned field of %s: %j', (collection, fields) =>
  assertFails(teacher.commitFields(collection, RECORD_IDS[collection], fields)),
);

test('denies a new student with a familyId', async () => {
  const { id, ...fields } = { ...studio.getRecords().student, status: 'archived' };
  await assertSucceeds(teacher.commitFields('students', `${id}2`, fields));
  await assertFails(teacher.commitFields('students', `${id}3`, { ...fields, familyId: 'chen' }));
});

test.each([
  ['slots', 'mia-0', { studentId: 'leo' }],
  ['payments', 'payment', { studentId: 'leo' }],
  ['payments', 'payment', { refundedPaymentId: 'another' }],
  ['adjustments', 'adjustment', { studentId: 'leo' }],
  ['occurrences', LESSON_ID, { studentId: 'leo' }],
  ['occurrences', LESSON_ID, { slotId: 'leo-0' }],
  ['occurrences', LESSON_ID, { weekStart: '2027-03-08' }],
  ['occurrences', 'extra', { studentId: 'leo' }],
  ['occurrences', 'extra', { studentId: null }],
  ['occurrences', 'trial', { studentId: 'leo' }],
  ['occurrences', 'trial', { trialId: null, studentId: 'leo' }],
])('denies changing the identity of %s/%s to %j', (collection, id, fields) =>
  assertFails(teacher.commitFields(collection, id, fields)),
);

test.each([
  { status: 'cancelled', cancelOutcome: null },
  { status: 'cancelled', cancelOutcome: 'refunded' },
  { status: 'attended', cancelOutcome: 'waived' },
])('denies a lesson with %j', (fields) =>
  assertFails(teacher.commitFields('occurrences', LESSON_ID, fields)),
);

test('denies a slot’s lesson whose id names another week', () => {
  const fields = { slotId: 'mia-0', studentId: 'mia', weekStart: '2027-03-15' };
  return assertFails(teacher.commitFields('occurrences', 'mia-0_2027-03-22', fields));
});

test('denies an extra lesson without a fee', () =>
  assertFails(teacher.commitFields('occurrences', 'extra', { fee: null })));

test.each([
  ['slots', 'mia-0'],
  ['occurrences', 'extra'],
  ['payments', 'payment'],
  ['adjustments', 'adjustment'],
] as const)('a record in %s requires an existing student', async (collection, sourceId) => {
  const { id, ...fields } = studio.index.getRecord(collection, sourceId)!;
  await assertSucceeds(teacher.commitFields(collection, `${id}2`, fields));
  await assertFails(teacher.commitFields(collection, `${id}3`, { ...fields, studentId: 'absent' }));
});

test.each(COLLECTIONS.slice(1))('denies a partial record in %s', (collection) =>
  assertFails(teacher.commitFields(collection, 'absent', { isDeleted: true })),
);

test.each([
  ['is gone', null],
  ['is being deleted', { ...studio.listRecords().teachers[0], isDeleting: true }],
])('an account whose teacher document %s cannot write', async (_, teacherDocument) => {
  const { teacherId, commitEdits, commitFields } = await seedTeacher(studio);
  await seedDocuments({ [`teachers/${teacherId}`]: teacherDocument });
  await assertFails(commitEdits(addTrial('another', TRIAL_PROFILE, LESSON_TIME)));
  await assertFails(commitFields('payments', 'payment', { amount: 1 }));
  await assertFails(commitFields('teachers', teacherId, { studioName: 'Restored' }));
});
