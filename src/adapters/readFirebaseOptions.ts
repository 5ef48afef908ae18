import type { FirebaseOptions } from 'firebase/app';

function requireSetting(name: string, value: string | undefined): string {
  if (!value)
    throw new Error(`The environment variable ${name} was not set when the app was built`);
  return value;
}

/** Expo inlines a variable only where `process.env.NAME` is written out in full. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  };
}
