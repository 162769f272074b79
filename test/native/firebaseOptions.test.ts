import {parseFirebaseOptions} from '@/native/firebaseOptions';

it('maps the .env keys to Firebase options', () => {
  const options = parseFirebaseOptions({
    FIREBASE_API_KEY: 'key',
    FIREBASE_APP_ID: '1:2:web:3',
    FIREBASE_PROJECT_ID: 'bikam',
  });

  expect(options).toEqual({
    apiKey: 'key',
    appId: '1:2:web:3',
    projectId: 'bikam',
  });
});

it('names every key that is absent or empty', () => {
  expect(() =>
    parseFirebaseOptions({FIREBASE_API_KEY: '', FIREBASE_APP_ID: '1:2:web:3'}),
  ).toThrow('Missing FIREBASE_API_KEY, FIREBASE_PROJECT_ID in .env');
});
