/** The suites that hold Firestore listeners on the emulator, except the seeded simulation. */
const LISTENER_SUITE_PATTERN =
  /\/test\/(acceptance|browser|emulator|fixtures)\/|Emulator\.test\.tsx$/;

// The Firestore emulator sometimes never reports a write that commits while a listener is being
// registered; the bare SDK shows the same. Jest prints the failed attempt before the retry.
if (LISTENER_SUITE_PATTERN.test(expect.getState().testPath ?? '')) {
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
}
