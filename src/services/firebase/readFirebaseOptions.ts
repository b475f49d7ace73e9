import type { FirebaseOptions } from 'firebase/app';

/** Reads the Firebase settings that the build embedded. Throws an error naming each missing variable. */
export function readFirebaseOptions(): FirebaseOptions {
  // Expo inlines only static `process.env.EXPO_PUBLIC_*` expressions.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingNames = Object.entries(variables).flatMap(([name, value]) => (value ? [] : name));
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}.`);
  }
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
