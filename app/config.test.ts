import { readAppConfig } from './config';

test('the error names each missing setting and no other', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = '';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
  process.env.EXPO_PUBLIC_SUPPORT_URL = 'https://example.com/support';
  delete process.env.EXPO_PUBLIC_PRIVACY_URL;

  expect(readAppConfig).toThrow(
    'Missing settings: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_PRIVACY_URL.',
  );
});
