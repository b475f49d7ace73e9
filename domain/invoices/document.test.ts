import { getCurrentDocument } from '../../test/builders/invoiceDocuments';
import { TestStudio } from '../../test/builders/testStudio';
import { archiveStudent } from '../edits/archiveCommands';
import { cancelOccurrence } from '../edits/lessonCommands';
import { refundPayment } from '../edits/paymentCommands';
import { buildIssuedDocument, invoiceDocumentSchema } from './document';

let studio: TestStudio;

beforeEach(() => {
  studio = new TestStudio().addStudent();
});

function buildSentMarchDocument() {
  const { invoice } = studio.getLedgerMonth('2027-03');
  return buildIssuedDocument(
    studio.getStudio().teacher,
    studio.getRecords(),
    invoice!,
    studio.today,
  );
}

test('a draft has no number or dates', () => {
  expect(getCurrentDocument(studio)).toMatchObject({ issue: null, total: 20000, amountDue: 20000 });
});

test('survives JSON and its schema', () => {
  studio.issueInvoice('2027-03');
  const document = getCurrentDocument(studio);

  expect(invoiceDocumentSchema.parse(JSON.parse(JSON.stringify(document)))).toEqual(document);
});

test('an earlier unpaid month is added below the total', () => {
  studio.recordPayment(15000, '2027-03');
  studio.recordPayment(2000, '2027-04');

  expect(getCurrentDocument(studio, '2027-04')).toMatchObject({
    total: 16000,
    paidAmount: 2000,
    previousBalance: 5000,
    amountDue: 19000,
  });
});

test('a later open month is not part of the amount due', () => {
  studio.today = '2027-05-10';

  expect(getCurrentDocument(studio)).toMatchObject({ previousBalance: 0, amountDue: 20000 });
});

test('an earlier month that is not open is not a previous balance', () => {
  studio.recordPayment(20000);

  expect(getCurrentDocument(studio, '2027-05').amountDue).toBe(16000);
});

test('an overpayment lowers a future draft as it lowers the sent invoice', () => {
  studio.recordPayment(25000);
  const draft = getCurrentDocument(studio, '2027-04');

  studio.issueInvoice('2027-04');

  expect(draft).toMatchObject({ paidAmount: 5000, amountDue: 11000, prepaidAmount: 0 });
  expect(getCurrentDocument(studio, '2027-04')).toEqual({ ...draft, issue: expect.anything() });
});

test('an overpayment of every open month is reported as paid ahead', () => {
  studio.recordPayment(25000);

  expect(getCurrentDocument(studio)).toMatchObject({
    paidAmount: 20000,
    amountDue: 0,
    prepaidAmount: 5000,
  });
});

test('a refund is due again', () => {
  const payment = studio.recordPayment(20000);
  const details = { amount: 4000, paidOn: studio.today, method: 'cash', note: null } as const;

  studio.applyEdits(refundPayment('refund', studio.getRecords(), payment, details));

  expect(getCurrentDocument(studio)).toMatchObject({ paidAmount: 16000, amountDue: 4000 });
});

test('a month invoiced before the student was archived asks only for the earlier balance', () => {
  studio.issueInvoice('2027-04');

  studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));

  expect(getCurrentDocument(studio, '2027-04')).toMatchObject({
    total: 0,
    previousBalance: 20000,
    amountDue: 20000,
  });
});

describe('after a lesson of a sent invoice is waived', () => {
  beforeEach(() => {
    studio.issueInvoice('2027-03');
    studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'waived'));
  });

  test('the teacher sees a draft with the current lines', () => {
    expect(getCurrentDocument(studio)).toMatchObject({
      issue: null,
      total: 16000,
      changeAmount: 0,
    });
  });

  test('the sent document keeps its total and asks only for what is owed', () => {
    studio.recordPayment(4000);

    expect(buildSentMarchDocument()).toMatchObject({
      total: 20000,
      changeAmount: -4000,
      paidAmount: 4000,
      amountDue: 12000,
    });
    expect(studio.getLedger().balance).toBe(12000);
  });
});
