import { readFirebaseOptions } from './readFirebaseOptions';

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
});

test('reads the options from the environment', () => {
  expect(readFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

test('names each variable that is absent or empty', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';
  expect(readFirebaseOptions).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});
