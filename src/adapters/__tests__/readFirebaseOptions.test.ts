import { readFirebaseOptions } from '../readFirebaseOptions';

test('names the setting that is missing', () => {
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_FIREBASE_API_KEY: '' });
  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
});
