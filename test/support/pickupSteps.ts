import { fireEvent, screen } from '@testing-library/react-native';

import type { Slip } from '@/api/types';

import { PRODUCER_CODE, TRUCK_PLATE } from '../fakes/builders';

import { pressButton } from './interactions';
import { renderApp, advanceAppTime } from './renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export const SIGNER_NAME = 'Dominique Petit';

/** Starts on To collect with a known vehicle, and opens the next stop. */
export async function renderStop(slips: Slip[], options: RenderOptions = {}) {
  const app = await renderApp({ slips, plates: [TRUCK_PLATE], ...options });
  await pressButton(/Open this stop|Ouvrir cet arrêt/);
  await advanceAppTime();
  return app;
}

/** Presses one keypad key per character; "." is the decimal separator. */
export function pressKeys(keys: string) {
  for (const key of keys) {
    fireEvent.press(screen.getByLabelText(key === '.' ? /^(Decimal point|Virgule)$/ : key));
  }
}

export function getSlipCheckbox(slip: Slip) {
  return screen.getByRole('checkbox', { name: new RegExp(slip.readableId) });
}

export async function startSigningAll() {
  const selectAll = screen.queryByRole('checkbox', { name: 'Select all', checked: false });
  if (selectAll) fireEvent.press(selectAll);
  await pressButton(/^Sign selected/);
  await advanceAppTime();
}

export async function signAsProducer(keys = PRODUCER_CODE) {
  fireEvent.changeText(screen.getByLabelText('Your name'), SIGNER_NAME);
  pressKeys(keys);
  await pressButton('Confirm');
  await advanceAppTime();
}

export async function renderReview(slips: Slip[], options: RenderOptions = {}) {
  const app = await renderStop(slips, options);
  await startSigningAll();
  if (slips.some((slip) => slip.codeHolder)) await signAsProducer();
  return app;
}

export async function openQuantityKeypad(rowIndex = 0) {
  await advanceAppTime(500);
  fireEvent.press(screen.getAllByRole('button', { name: /^Quantity of/ })[rowIndex]!);
}

export async function enterQuantity(keys: string, rowIndex = 0) {
  await openQuantityKeypad(rowIndex);
  pressKeys(keys);
  await pressButton('Save');
}

export async function signPickup() {
  await pressButton('Sign pickup');
  await advanceAppTime();
}

export async function signCorrectedPickup() {
  await signPickup();
  await pressButton('Confirm and sign');
  await advanceAppTime();
}

export async function returnToRoute() {
  await pressButton(/^(Done|Back to the route)$/);
  await advanceAppTime();
}

export function listStopNames() {
  return screen.queryAllByTestId('stop-name').map((name) => name.props.children);
}
