import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import type { LocalDateTime } from '../dates/time';
import { archiveStudent } from '../edits/archiveCommands';
import { updateStudent } from '../edits/studentCommands';
import { CommandError } from '../result';
import { previewChangeDate, updateStudentFromEntry } from './entryChanges';
import { previewFirstBill } from './newStudentEntry';
import type { SlotEntry, TuitionEntry } from './studentEntry';

const NOW: LocalDateTime = { date: '2027-03-16', time: '15:52' };
const SLOT: SlotEntry = { ...TUESDAY_SLOT, slotId: 'mia-0', fromWeek: null };
const ENTRY: TuitionEntry = {
  startDate: '2027-03-01',
  ratePerLesson: 4000,
  billFrom: null,
  rateScope: 'fromDate',
  rateFromDate: '2027-04-01',
  replacesLatestRate: false,
  slots: [SLOT],
};

describe('previewFirstBill', () => {
  it('includes the months since an earlier billFrom in the balance', () => {
    const entry: TuitionEntry = { ...ENTRY, startDate: '2021-09-07', billFrom: '2027-02-10' };
    expect(previewFirstBill(entry, NOW.date)).toEqual({
      month: '2027-02',
      lessonCount: 2,
      totalAmount: 8000,
      balance: 28_000,
    });
  });

  it('skips a month that has no lesson left', () => {
    expect(previewFirstBill({ ...ENTRY, startDate: '2027-03-31' }, NOW.date)?.month).toBe(
      '2027-04',
    );
  });

  it('returns null without a weekly lesson', () => {
    expect(previewFirstBill({ ...ENTRY, slots: [] }, NOW.date)).toBeNull();
  });
});

describe('previewChangeDate', () => {
  it('waits for the first week of a student who starts later', () => {
    const records = new TestStudio().addStudent({ billFrom: '2027-04-06' }).getRecords();
    const pattern = { ...TUESDAY_SLOT, weekday: 4 as const };
    const change = { id: 'mia-0', pattern, fromWeek: '2027-03-15' as const };
    expect(previewChangeDate(records, '2027-04-06', change, NOW)).toBe('2027-04-08');
  });
});

describe('updateStudentFromEntry', () => {
  it('writes nothing for an unchanged entry', () => {
    const records = new TestStudio().addStudent().getRecords();
    expect(updateStudentFromEntry(records, records, ENTRY, NOW).writes).toEqual([]);
  });

  it('keeps another phone’s new location and new slot when the time changes', () => {
    const studio = new TestStudio().addStudent();
    const initialRecords = studio.getRecords();
    const fromWeek = '2027-03-15' as const;
    const slots = [
      { id: 'mia-0', pattern: { ...TUESDAY_SLOT, location: 'School' }, fromWeek },
      { id: 'friday', pattern: { ...TUESDAY_SLOT, weekday: 5 as const }, fromWeek },
    ];
    studio.applyEdits(updateStudent(initialRecords, { slots }, NOW));

    const entry: TuitionEntry = { ...ENTRY, slots: [{ ...SLOT, startTime: '17:00' }] };
    studio.applyEdits(updateStudentFromEntry(initialRecords, studio.getRecords(), entry, NOW));

    expect(studio.getLesson('2027-03-23')).toMatchObject({
      startTime: '17:00',
      location: 'School',
    });
    expect(studio.getLesson('2027-03-26').slotId).toBe('friday');
  });

  it('adds no slot to a student whom another phone archived', () => {
    const studio = new TestStudio().addStudent();
    const initialRecords = studio.getRecords();
    studio.applyEdits(archiveStudent(initialRecords, NOW.date, NOW.date));
    const entry: TuitionEntry = { ...ENTRY, slots: [SLOT, { ...SLOT, slotId: 'new', weekday: 5 }] };
    expect(() => updateStudentFromEntry(initialRecords, studio.getRecords(), entry, NOW)).toThrow(
      CommandError,
    );
  });
});
