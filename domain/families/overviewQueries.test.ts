import { buildChenOverview, createChenStudio } from '../../test/builders/familyStudio';
import {
  findCurrentHomework,
  getFamilyInvoiceStatus,
  listFamilyInvoices,
  listRemainingLessons,
  listUnpaidInvoices,
} from './overviewQueries';

const studio = createChenStudio();
studio.issueInvoice('2027-03');
studio.issueInvoice('2027-04', 'leo');
studio.recordPayment(20_000);
const overview = buildChenOverview(studio.getStudio());
const mia = overview.children.find(({ id }) => id === 'mia')!;

it.each([
  ['2027-03-16', '16:29', '2027-03-16'],
  ['2027-03-16', '16:30', '2027-03-23'],
  ['2027-03-25', '09:00', '2027-03-30'],
] as const)('on %s at %s the first remaining lesson is on %s', (date, time, expectedDate) => {
  expect(listRemainingLessons(mia, { date, time })[0]?.date).toBe(expectedDate);
});

it('skips a newer note that sets no homework', () => {
  const notes = [{ ...mia.notes[0]!, date: '2027-03-16' as const, homework: '' }, ...mia.notes];
  expect(findCurrentHomework({ ...mia, notes }, '2027-03-16')?.homework).toBe('Minuet in G');
});

it('lists all children’s invoices by descending month', () => {
  const months = listFamilyInvoices([overview]).map(({ invoice }) => invoice.billMonth);
  expect(months).toEqual(['2027-04', '2027-03']);
});

it('omits a paid invoice from the unpaid ones', () => {
  expect(listUnpaidInvoices(overview)).toMatchObject([{ billMonth: '2027-04' }]);
});

it.each([
  ['sent', '2027-03-16', 'due'],
  ['sent', '2027-03-17', 'overdue'],
  ['paid', '2027-03-17', 'paid'],
  ['needsReissue', '2027-03-17', 'changed'],
] as const)('a %s invoice due on 16 March is, on %s, %s', (status, today, expected) => {
  expect(getFamilyInvoiceStatus({ ...mia.invoices[0]!, status }, today)).toBe(expected);
});
