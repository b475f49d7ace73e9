import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { toServiceError } from './errors';

test.each([
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/too-many-requests', 'throttled'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['unavailable', 'offline'],
  ['auth/internal-error', 'unknown'],
])('maps %s to %s', (firebaseCode, code) => {
  expect(toServiceError(new FirebaseError(firebaseCode, 'Server text'))).toMatchObject({ code });
});

test.each([
  ['failed-precondition', 'refused'],
  ['permission-denied', 'refused'],
  ['resource-exhausted', 'throttled'],
] as const)('keeps the userMessage of a function’s %s error', (functionsCode, code) => {
  const error = new FunctionsError(functionsCode, 'Server text', { userMessage: 'Ask again.' });
  expect(toServiceError(error)).toMatchObject({ code, message: 'Ask again.' });
});

test.each(['failed-precondition', 'resource-exhausted', 'internal'] as const)(
  'hides the text of a function’s %s error that has no userMessage',
  (functionsCode) => {
    const { message } = toServiceError(new FunctionsError(functionsCode, 'Server text [500]'));
    expect(message).not.toContain('Server text');
  },
);

test('does not report a crashed function as offline', () => {
  expect(toServiceError(new FunctionsError('internal', 'INTERNAL [500]')).code).toBe('unknown');
});
