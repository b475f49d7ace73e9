import { TestStudio } from '../../test/builders/testStudio';
import { addTrial } from '../edits/trialCommands';
import { getTrialPrefill } from './prefill';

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
