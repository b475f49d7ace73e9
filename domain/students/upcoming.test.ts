import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { reviseRate } from '../schedule/rates';
import { reviseSlot } from '../schedule/slots';
import { findFutureSlotStart, listFutureRates, listUpcomingLessons } from './upcoming';

const records = new TestStudio().addStudent().getRecords();

it('omits a lesson that has started', () => {
  const [lesson] = listUpcomingLessons(records, { date: '2027-03-16', time: '16:00' });
  expect(lesson?.actualDate).toBe('2027-03-23');
});

it('dates a slot change until its week begins', () => {
  const slot = records.slots[0]!;
  const revisedSlot = {
    ...slot,
    ...reviseSlot(slot, { ...TUESDAY_SLOT, weekday: 4 }, '2027-04-05'),
  };
  expect(findFutureSlotStart(revisedSlot, '2027-03-01', '2027-04-04')).toBe('2027-04-08');
  expect(findFutureSlotStart(revisedSlot, '2027-03-01', '2027-04-05')).toBeNull();
});

it('lists a new rate until it applies', () => {
  const student = { ...records.student, ...reviseRate(records.student, 4500, '2027-04-01') };
  expect(listFutureRates(student, '2027-03-31')).toEqual([
    { fromDate: '2027-04-01', ratePerLesson: 4500 },
  ]);
  expect(listFutureRates(student, '2027-04-01')).toEqual([]);
});
