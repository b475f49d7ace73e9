import { TestStudio } from '../../test/builders/testStudio';
import { cancelOccurrence } from '../edits/lessonCommands';
import { summarizeInvoices } from './summary';

test('counts each invoice once and omits students with nothing to bill', () => {
  const studio = new TestStudio();
  for (const id of ['draft', 'sent', 'paid', 'changed']) studio.addStudent({ id });
  studio
    .addStudent({ id: 'free', ratePerLesson: 0 })
    .addStudent({ id: 'later', billFrom: '2027-04-01' });
  for (const id of ['sent', 'paid', 'changed']) studio.issueInvoice('2027-03', id);
  studio.recordPayment(20000, '2027-03', 'paid');
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16', 'changed'), 'waived'));

  expect(summarizeInvoices(studio.getStudio(), '2027-03', studio.today)).toEqual({
    sentCount: 2,
    draftCount: 1,
    reissueCount: 1,
  });
});
