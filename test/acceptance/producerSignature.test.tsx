import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import { buildSlip, buildSlips, PRODUCER_CODE } from '../fakes/builders';
import { seedPickup } from '../fakes/seedPickup';
import { pressButton } from '../support/interactions';
import {
  enterQuantity,
  pressKeys,
  renderReview,
  renderStop,
  signAsProducer,
  SIGNER_NAME,
  signPickup,
  startSigningAll,
} from '../support/pickupSteps';
import { advanceAppTime } from '../support/renderApp';
import { expectTargetSizes } from '../support/targetSizes';

async function renderProducerSignature(slips = [buildSlip()]) {
  const app = await renderStop(slips);
  await startSigningAll();
  return app;
}

async function pressSystemBack() {
  act(() => router.back());
  await advanceAppTime();
}

describe('the code', () => {
  it('has its error announced on iOS, which has no live region', async () => {
    await renderStop([buildSlip()]);
    await startSigningAll();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    pressKeys('0123');

    expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('names the company whose code is expected', async () => {
    const codeHolder = { orgId: '1', name: 'Stockage du Val' };
    await renderProducerSignature([buildSlip({ codeHolder })]);

    expect(screen.getByText('Stockage du Val')).toBeOnTheScreen();
  });

  it('never appears on the screen', async () => {
    await renderProducerSignature();

    pressKeys('7391');

    expect(screen.getByLabelText('4 of 4 digits entered')).toBeOnTheScreen();
    expect(screen.queryByText(/7391/)).toBeNull();
    expect(screen.getAllByText('7')).toHaveLength(1);
  });

  it('needs 4 digits', async () => {
    await renderProducerSignature();

    await signAsProducer('123');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the 4 digits/);
    expect(screen).toHavePathname('/sign/producer');
  });

  it('cannot start with 0', async () => {
    await renderProducerSignature();

    pressKeys('0123');

    expect(screen.getByRole('alert')).toHaveTextContent(/never starts with 0/);
  });

  it('is gone after going back from the review', async () => {
    await renderReview([buildSlip()]);

    await pressSystemBack();

    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it('survives a phone call', async () => {
    const app = await renderProducerSignature();
    pressKeys('12');

    act(() => app.device.lifecycle.emit(false));
    await advanceAppTime(120_000);
    act(() => app.device.lifecycle.emit(true));
    await advanceAppTime();

    expect(screen.getByLabelText('2 of 4 digits entered')).toBeOnTheScreen();
  });

  it('can be the eco-organisme’s', async () => {
    const ecoOrganisme = { orgId: '1', name: 'Éco-Filière' };
    const app = await renderProducerSignature([buildSlip({ ecoOrganisme })]);

    fireEvent.press(screen.getByRole('radio', { name: 'Eco-organisme' }));
    expect(screen.getByText('Éco-Filière')).toBeOnTheScreen();
    await signAsProducer();
    await signPickup();

    expect(app.api.receivedBatches).toMatchObject([{ isSignedByEcoOrganisme: true }]);
  });
});

describe('the keyboard of the name field', () => {
  async function renderWithKeyboardSpy() {
    await renderStop([buildSlip()]);
    await startSigningAll();
    return jest.spyOn(Keyboard, 'dismiss').mockClear();
  }

  it('closes at the first digit of the code', async () => {
    const dismiss = await renderWithKeyboardSpy();

    pressKeys('1');

    expect(dismiss).toHaveBeenCalled();
  });

  it('closes when a dialog opens', async () => {
    const dismiss = await renderWithKeyboardSpy();

    await pressButton(/1.slip/);

    expect(dismiss).toHaveBeenCalled();
  });
});

describe('the code, offline', () => {
  async function renderOffline() {
    const app = await renderProducerSignature();
    await app.setOnline(false);
  }

  it('must be typed twice', async () => {
    await renderOffline();

    await signAsProducer(PRODUCER_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent(/a second time/);
  });

  it('starts again when the two entries differ', async () => {
    await renderOffline();

    pressKeys('12341243');

    expect(screen.getByRole('alert')).toHaveTextContent(/The two codes differ/);
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it('is said not to be verified', async () => {
    await renderOffline();

    await signAsProducer(PRODUCER_CODE.repeat(2));

    expect(screen.getByText(/code is not verified yet/)).toBeOnTheScreen();
  });
});

describe('the signer', () => {
  it('must give a name', async () => {
    await renderProducerSignature();

    pressKeys(PRODUCER_CODE);
    await pressButton('Confirm');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a first and last name/);
  });

  it('can pick a name that signed at this site before', async () => {
    const slips = buildSlips(2);
    await renderStop(slips, { prepare: (phone) => seedPickup(phone, slips.slice(0, 1)) });
    await startSigningAll();
    fireEvent(screen.getByLabelText('Your name'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Your name'), '');

    fireEvent.press(screen.getByRole('radio', { name: 'Alex Roux' }));

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex Roux');
  });

  it('can read every slip before signing', async () => {
    const slips = buildSlips(5);
    await renderProducerSignature(slips);

    await pressButton(/See what you are signing/);

    for (const slip of slips) expect(screen.getByText(slip.readableId)).toBeOnTheScreen();
  });

  it('is not asked for a code when every slip is already signed', async () => {
    await renderProducerSignature([buildSlip({ status: 'SIGNED_BY_PRODUCER', codeHolder: null })]);

    expect(screen).toHavePathname('/sign/review');
  });
});

describe('going back', () => {
  it('takes a swipe from the edge only', async () => {
    await renderStop([buildSlip()]);
    await startSigningAll();

    const signingScreens = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'RNSScreen' && /^(sign|producer)-/.test(props.screenId),
    );

    expect(signingScreens.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual([
      'false',
      'false',
    ]);
  });

  it('keeps the name and the corrections between the two steps', async () => {
    await renderReview([buildSlip()]);
    await enterQuantity('1.2');

    await pressSystemBack();

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(SIGNER_NAME);
    expect(screen.getByRole('button', { name: /1 slip · 1.2 t/ })).toBeOnTheScreen();
  });

  it('asks before it loses them', async () => {
    await renderReview([buildSlip()]);
    await enterQuantity('1.2');
    await pressSystemBack();

    await pressSystemBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('returns to the stop once the driver agrees', async () => {
    const slip = buildSlip();
    await renderReview([slip]);
    await pressSystemBack();
    await pressSystemBack();

    await pressButton('Leave');

    expect(screen).toHavePathname(`/point/${slip.pointId}`);
  });
});

it('has targets and keys large enough for gloves', async () => {
  await renderProducerSignature([buildSlip({ ecoOrganisme: { orgId: '1', name: 'Éco-Filière' } })]);

  expectTargetSizes();
});
