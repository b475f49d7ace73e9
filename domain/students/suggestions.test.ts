import { TestStudio, TUESDAY_SLOT } from '../../test/builders/testStudio';
import { getUsualLesson, suggestInstruments, suggestSlot } from './suggestions';

function createStudio(instruments: string[]) {
  const studio = new TestStudio();
  for (const instrument of instruments) studio.addStudent({ id: studio.createId(), instrument });
  return studio.getStudio();
}

it('suggests each instrument once, most frequent first', () => {
  expect(suggestInstruments(createStudio(['Oud', 'Piano', 'piano']), '')).toEqual(['Piano', 'Oud']);
});

it('suggests a rare instrument once its first letters are typed', () => {
  const studio = createStudio(['Cello', 'Drums', 'Flute', 'Oud', 'Zither']);
  expect(suggestInstruments(studio, '')).not.toContain('Zither');
  expect(suggestInstruments(studio, 'zi')[0]).toBe('Zither');
});

it('takes the usual rate from lessons of the usual length', () => {
  const longSlot = { ...TUESDAY_SLOT, lengthMin: 45 };
  const studio = new TestStudio()
    .addStudent()
    .addStudent({ id: 'leo', ratePerLesson: 5500, slots: [longSlot, { ...longSlot, weekday: 4 }] });
  expect(getUsualLesson(studio.getStudio())).toMatchObject({ lengthMin: 45, ratePerLesson: 5500 });
});

it('suggests a time that no other student has', () => {
  const studio = new TestStudio().addStudent().getStudio();
  expect(suggestSlot(studio, '2027-03-16')).toEqual({ ...TUESDAY_SLOT, startTime: '16:30' });
});
