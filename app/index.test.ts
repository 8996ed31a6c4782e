import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('./App', () => ({}));

test('a build with a missing setting names it on screen', async () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  jest.requireActual('./index');
  render(createElement(registerRootComponent.mock.lastCall[0]));

  expect(await screen.findByText(/^Missing settings: EXPO_PUBLIC_FIREBASE_API_KEY/)).toBeVisible();
});
