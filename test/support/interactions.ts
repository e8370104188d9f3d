import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button to be shown and enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  // A role query is slow, so it is repeated only once per activation delay.
  const button = await screen.findByRole('button', { name, disabled: false }, { interval: 500 });
  await act(async () => fireEvent.press(button));
}
