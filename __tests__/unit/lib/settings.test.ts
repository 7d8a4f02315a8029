import { parseSettings } from '@/lib/settings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'shop',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west3',
};

it('derives the functions URL from region and project', () => {
  expect(parseSettings(VARIABLES).functionsUrl).toBe(
    'https://europe-west3-shop.cloudfunctions.net',
  );
});

it('names every missing setting', () => {
  const variables = {
    ...VARIABLES,
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_FUNCTIONS_REGION: undefined,
  };

  expect(parseSettings(variables)).toEqual({
    missingNames: ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FUNCTIONS_REGION'],
  });
});
