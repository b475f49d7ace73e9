import { TestStudio } from '../../test/builders/testStudio';
import { getHouseholds } from './households';

function getHousehold(studio, studentId) {
  return getHouseholds(studio.getStudio().students).get(studentId);
}

function linkFamily(studio, studentId) {
  studio.index.setRecord('students', studentId, {
    ...studio.getRecords(studentId).student,
    familyId: 'family',
  });
}

test('students with the same parent email in any letter case are one household', () => {
  const studio = new TestStudio()
    .addStudent({ parentEmail: 'wei@example.com' })
    .addStudent({ id: 'leo', firstName: 'Leo', parentEmail: 'Wei@Example.com' });
  expect(getHousehold(studio, 'mia')).toMatchObject({
    name: 'Chen family',
    students: [{ id: 'leo' }, { id: 'mia' }],
  });
});

test('students without an email are separate households', () => {
  const studio = new TestStudio().addStudent().addStudent({ id: 'leo', firstName: 'Leo' });
  expect(getHousehold(studio, 'mia').name).toBe('Mia Chen');
});

test('a family account and an email join households through a shared sibling', () => {
  const studio = new TestStudio()
    .addStudent({ parentEmail: 'wei@example.com' })
    .addStudent({ id: 'leo', parentEmail: 'wei@example.com' })
    .addStudent({ id: 'ada' });
  linkFamily(studio, 'leo');
  linkFamily(studio, 'ada');
  expect(getHousehold(studio, 'ada')).toBe(getHousehold(studio, 'mia'));
});
