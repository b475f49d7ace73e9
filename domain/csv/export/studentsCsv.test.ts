import fc from 'fast-check';
import Papa from 'papaparse';
import { importText } from '../../../test/builders/importPreview';
import { TestStudio, TUESDAY_SLOT } from '../../../test/builders/testStudio';
import { archiveStudent } from '../../edits/archiveCommands';
import { studentProfileSchema } from '../../records/student';
import { pickSlotPattern } from '../../schedule/slots';
import { createStudentsCsv } from './studentsCsv';

function listStudents(studio: TestStudio) {
  return [...studio.getStudio().students.values()].map(({ student, slots }) => ({
    ...studentProfileSchema.parse(student),
    ratePerLesson: student.ratePerLesson,
    status: student.status,
    slots: slots.map(pickSlotPattern),
  }));
}

function reimportStudents(studio: TestStudio, decimalSeparator = '.') {
  const emptyStudio = new TestStudio();
  importText(emptyStudio, createStudentsCsv(studio.getStudio(), decimalSeparator));
  return listStudents(emptyStudio);
}

it.each(['.', ','])('imports again unchanged with the decimal separator “%s”', (separator) => {
  const studio = new TestStudio()
    .addStudent({ id: 'a', firstName: 'Ada Mae', lastName: '', parentName: '', slots: [] })
    .addStudent({
      id: 'b',
      firstName: 'Inès',
      ratePerLesson: 123_450,
      school: 'St. Mary’s, "Upper"; East',
      grade: '07',
      parentEmail: 'helene+music@example.com',
      parentPhone: '+49 30 5550142',
      slots: [
        { weekday: 1, startTime: '06:30', lengthMin: 45, location: '@home' },
        { weekday: 6, startTime: '13:05', lengthMin: 90, location: null },
      ],
    })
    .addStudent({ id: 'c', firstName: '=1+1', lastName: '-Roy', parentPhone: '01615550143' })
    .addStudent({ id: 'd', firstName: 'Rui', ratePerLesson: 0 });
  studio.applyEdits(archiveStudent(studio.getRecords('d'), '2027-03-20', studio.today));

  const students = reimportStudents(studio, separator);

  expect(students).toHaveLength(4);
  expect(students).toEqual(expect.arrayContaining(listStudents(studio)));
});

it('keeps two records of one child apart', () => {
  const studio = new TestStudio()
    .addStudent({ id: 'piano' })
    .addStudent({ id: 'violin', instrument: 'Violin', ratePerLesson: 5000 });
  expect(reimportStudents(studio)).toEqual(listStudents(studio));
});

it('imports any printable text unchanged', () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;|0 aé'), minLength: 1, maxLength: 8 })
    .filter((text) => text === text.trim());
  const property = fc.property(textArbitrary, textArbitrary, (firstName, location) => {
    const studio = new TestStudio().addStudent({
      firstName,
      slots: [{ ...TUESDAY_SLOT, location }],
    });
    expect(reimportStudents(studio)).toEqual(listStudents(studio));
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

it.each(['=SUM(A1)', '+1', '-1', '@A1', '0161'])('writes “%s” as text', (firstName) => {
  const csv = createStudentsCsv(new TestStudio().addStudent({ firstName }).getStudio(), '.');
  expect(Papa.parse<string[]>(csv).data[1]?.[0]).toBe(`'${firstName}`);
});
