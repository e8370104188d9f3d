import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { buildSlip, buildSlips, PRODUCER_CODE } from '../fakes/builders';
import { pressButton } from '../support/interactions';
import {
  getSlipCheckbox,
  pressKeys,
  renderReview,
  renderStop,
  returnToRoute,
  signAsProducer,
  SIGNER_NAME,
  signPickup,
  startSigningAll,
} from '../support/pickupSteps';
import { advanceAppTime } from '../support/renderApp';

describe('a double tap', () => {
  const DOUBLE_TAP_DELAY_MS = 200;

  it('on Confirm does not reach Sign pickup', async () => {
    const app = await renderReview([buildSlip()]);

    await advanceAppTime(DOUBLE_TAP_DELAY_MS);
    fireEvent.press(screen.getByRole('button', { name: 'Sign pickup' }));
    await advanceAppTime(1000);

    expect(app.api.receivedBatches).toEqual([]);
  });

  it('on Sign pickup makes one batch', async () => {
    const app = await renderReview([buildSlip()]);
    const button = await screen.findByRole('button', { name: 'Sign pickup', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceAppTime(1000);

    expect(app.api.receivedBatches).toHaveLength(1);
  });

  it('on Sign pickup does not dismiss the confirmation', async () => {
    await renderReview([buildSlip()]);
    await signPickup();

    await advanceAppTime(DOUBLE_TAP_DELAY_MS);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(screen.getByText('Pickup sent')).toBeOnTheScreen();
  });
});

describe('on a short window', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...initialWindow, width: 360, height: 640 } }));
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  it('confirms the code with a key of the keypad', async () => {
    await renderStop([buildSlip()]);
    await startSigningAll();
    expect(screen.getAllByTestId('keypad-key')).toContain(screen.getByLabelText('Confirm'));

    await signAsProducer();

    expect(screen).toHavePathname('/sign/review');
  });
});

describe('with a known vehicle and signer', () => {
  it.each([1, 20])('signs %i slips in at most 6 taps and 4 digits', async (slipCount) => {
    const [earlierSlip, ...slips] = buildSlips(slipCount + 1);
    const app = await renderStop([earlierSlip!, ...slips]);
    fireEvent.press(getSlipCheckbox(earlierSlip!));
    await pressButton('Sign selected (1)');
    await advanceAppTime();
    await signAsProducer();
    await signPickup();
    await returnToRoute();
    const press = jest.spyOn(fireEvent, 'press');

    await pressButton('Open this stop');
    await startSigningAll();
    pressKeys(PRODUCER_CODE);
    await pressButton('Confirm');
    await signPickup();
    await returnToRoute();

    expect(press).toHaveBeenCalledTimes((slipCount === 1 ? 5 : 6) + PRODUCER_CODE.length);
    press.mockRestore();
    expect(screen).toHavePathname('/');
    expect(app.api.receivedBatches[1]).toMatchObject({
      slipIds: slips.map(({ id }) => id),
      producerSignerName: SIGNER_NAME,
    });
  });
});
