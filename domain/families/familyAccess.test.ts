import {
  createFamilyName,
  grantStudent,
  NO_ACCESS,
  rejectStudent,
  releaseStudent,
  requestStudent,
} from './familyAccess';

const pendingAccess = requestStudent(NO_ACCESS, 'mia');
const approvedAccess = grantStudent(pendingAccess, 'mia');

test('a first request makes the family pending without linking the student', () => {
  expect(pendingAccess).toMatchObject({
    status: 'pending',
    studentIds: [],
    pendingStudentIds: ['mia'],
  });
});

test('a repeated request lists the student once', () => {
  expect(requestStudent(pendingAccess, 'mia').pendingStudentIds).toEqual(['mia']);
});

test('approving one of two pending students leaves the other pending', () => {
  expect(grantStudent(requestStudent(pendingAccess, 'leo'), 'leo')).toMatchObject({
    status: 'approved',
    studentIds: ['leo'],
    pendingStudentIds: ['mia'],
  });
});

test('rejecting the only request rejects the family', () => {
  expect(rejectStudent(pendingAccess, 'mia', 5).status).toBe('rejected');
});

test('rejecting one of two pending students leaves the family pending', () => {
  expect(rejectStudent(requestStudent(pendingAccess, 'leo'), 'leo', 5).status).toBe('pending');
});

test('rejecting a sibling keeps the approved student', () => {
  const access = rejectStudent(requestStudent(approvedAccess, 'leo'), 'leo', 5);
  expect(access).toEqual({ ...approvedAccess, lastRejectedAt: 5 });
});

test('a new request clears the last rejection', () => {
  expect(requestStudent(rejectStudent(pendingAccess, 'mia', 5), 'mia')).toEqual(pendingAccess);
});

test('releasing the last student removes the family', () => {
  expect(releaseStudent(approvedAccess, 'mia')).toEqual(NO_ACCESS);
});

test('releasing one of two students keeps the family approved', () => {
  expect(releaseStudent(grantStudent(approvedAccess, 'leo'), 'leo')).toEqual(approvedAccess);
});

test.each([
  ['Chen', 'Chen family'],
  ['', 'Mia’s family'],
])('the last name "%s" gives the family name "%s"', (lastName, expectedName) => {
  expect(createFamilyName({ firstName: 'Mia', lastName })).toBe(expectedName);
});
