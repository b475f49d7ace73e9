import { TestStudio } from '../../test/builders/testStudio';
import type { Family } from '../records/family';
import { listJoinRequests } from './joinRequests';

function addFamily(studio: TestStudio, id: string, pendingStudentIds: string[]) {
  const family: Family = {
    id,
    parentUserSubject: id,
    parentEmail: null,
    displayName: id,
    status: pendingStudentIds.length > 0 ? 'pending' : 'approved',
    joinedVia: 'code',
    pendingStudentIds,
    isDeleted: false,
  };
  studio.index.setRecord('families', id, family);
}

test('a request for an unlinked student replaces no family', () => {
  const studio = new TestStudio().addStudent();
  addFamily(studio, 'chen', ['mia']);

  expect(listJoinRequests(studio.getStudio())).toMatchObject([
    { family: { id: 'chen' }, student: { id: 'mia' }, replacedFamily: null },
  ]);
});

test('a request for a linked student names the family that would lose it', () => {
  const studio = new TestStudio().addStudent();
  studio.index.setRecord('students', 'mia', { ...studio.getRecords().student, familyId: 'chen' });
  addFamily(studio, 'chen', []);
  addFamily(studio, 'walsh', ['mia']);

  expect(listJoinRequests(studio.getStudio())).toMatchObject([
    { family: { id: 'walsh' }, replacedFamily: { id: 'chen' } },
  ]);
});

test('a request for a deleted student stays listed', () => {
  const studio = new TestStudio();
  addFamily(studio, 'chen', ['mia']);

  expect(listJoinRequests(studio.getStudio())).toMatchObject([{ studentId: 'mia', student: null }]);
});
