import { readFile } from 'node:fs/promises';

import { APP_URL } from './addresses';
import { expect, test } from './fixtures';
import {
  findText,
  GARAGE,
  PLATE,
  pressButton,
  pressForDownload,
  signAsProducer,
  signIn,
  WORKSHOP,
} from './steps';

test('a day without network reaches the register once the network returns', async ({
  page,
  context,
  getRegisterSlips,
}) => {
  await test.step('refresh at the depot', async () => {
    await signIn(page);
    await expect(findText(page, 'Ready offline')).toBeVisible();
  });

  await test.step('lose the network', async () => {
    // A phone has the app's own files installed; the test runner fetches them for the browser.
    await context.route(`${APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await context.setOffline(true);
    await expect(findText(page, 'Offline')).toBeVisible();
  });

  await test.step('sign two pickups', async () => {
    await signAsProducer(page, WORKSHOP, WORKSHOP.code.repeat(2));
    await page.getByLabel('Truck plate').fill(PLATE);
    await pressButton(page, 'Sign pickup');
    await expect(findText(page, 'Saved on this phone')).toBeVisible();
    await pressButton(page, /^(Done|Back to the route)$/);

    await signAsProducer(page, GARAGE, GARAGE.code.repeat(2));
    await pressButton(page, 'Sign pickup');
    await expect(findText(page, 'Saved on this phone')).toBeVisible();
  });

  await test.step('restart the app', async () => {
    await page.goto('/on-board');
    await expect(findText(page, '2 pending')).toBeVisible();
    expect(await getRegisterSlips(WORKSHOP.name)).toMatchObject(
      Array(6).fill({ status: 'SEALED' }),
    );
  });

  await test.step('pass a roadside check', async () => {
    await pressButton(page, 'Show the load sheet');
    await pressButton(page, 'Show the QR codes');
    await expect(page.getByLabel(/^QR code of slip BSD-/)).toBeVisible();
    const pdf = await readFile(await pressForDownload(page, 'Open PDF'), 'latin1');
    expect(pdf).toMatch(/^%PDF-/);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('drop off', async () => {
    await page
      .getByRole('button', { name: /^Drop off at facility/ })
      .first()
      .click();
    await page.getByRole('checkbox', { name: 'Select all' }).check();
    await pressButton(page, /^Confirm the drop-off/);
    await expect(findText(page, 'Waiting for the facility’s reception')).toBeVisible();
  });

  const reconnectionTime = Date.now();
  await context.setOffline(false);
  await expect(findText(page, 'Ready offline')).toBeVisible();
  await expect(findText(page, /\d\spending/)).toBeHidden();

  for (const [producer, slipCount] of [
    [WORKSHOP, 6],
    [GARAGE, 4],
  ] as const) {
    const slips = await getRegisterSlips(producer.name);
    expect(slips).toMatchObject(
      Array(slipCount).fill({
        status: 'SENT',
        emittedBy: producer.signer,
        transporters: [{ numberPlate: PLATE }],
      }),
    );
    expect(Date.parse(slips[0]!.takenOverAt)).toBeLessThan(reconnectionTime);
  }
  await expect(findText(page, 'Waiting for the facility’s reception')).toBeVisible();
});
