import { screen, waitFor } from '@testing-library/react-native';

/** Waits for `text`. Unlike `findByText`, it accepts several matches. */
export async function expectText(text) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}
