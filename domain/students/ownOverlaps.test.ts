import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import type { Slot } from '../records/slot';
import { findOverlapWeek, hasOverlap } from './ownOverlaps';

const slot = new TestStudio().addStudent().getRecords().slots[0]!;

it('allows back-to-back lessons', () => {
  expect(hasOverlap([TUESDAY_SLOT, { ...TUESDAY_SLOT, startTime: '16:30' }])).toBe(false);
});

it('finds the week in which a later slot starts to overlap', () => {
  const laterSlot: Slot = { ...slot, validFrom: '2027-04-01' };
  expect(findOverlapWeek([slot, laterSlot], '2027-03-16')).toBe('2027-04-05');
});

it('ignores slots whose validity ranges do not intersect', () => {
  const slots: Slot[] = [
    { ...slot, validTo: '2027-03-31' },
    { ...slot, validFrom: '2027-04-01' },
  ];
  expect(findOverlapWeek(slots, '2027-03-16')).toBeUndefined();
});
