import { TestStudio } from '../../test/builders/testStudio';
import { addTrial } from '../edits/trialCommands';
import { getTrialPrefill, parseContact } from './prefill';

it.each([
  ['', '', null, null],
  ['lucia@example.com', '', 'lucia@example.com', null],
  ['(312) 555-0100', '', null, '(312) 555-0100'],
  [
    'Lucia <l5550100@example.com>, +44 20 7946 0000',
    'Lucia',
    'l5550100@example.com',
    '+44 20 7946 0000',
  ],
  ['Lucia (mother)', 'Lucia (mother)', null, null],
])('parses the contact "%s"', (contact, parentName, parentEmail, parentPhone) => {
  expect(parseContact(contact)).toEqual({ parentName, parentEmail, parentPhone });
});

it.each([
  ['2027-03-10', '2027-03-23'],
  ['2027-03-16', '2027-03-23'],
  ['2027-04-14', '2027-04-20'],
] as const)('converts a trial of 16 March on %s with lessons from %s', (today, startDate) => {
  const studio = new TestStudio();
  const profile = { name: 'Sam', contact: null, instrument: 'Guitar' };
  studio.applyEdits(
    addTrial('sam', profile, { date: '2027-03-16', startTime: '17:45', lengthMin: 30 }),
  );
  const records = studio.getStudio().trials.get('sam')!;
  expect(getTrialPrefill(records, today).profile?.startDate).toBe(startDate);
});
