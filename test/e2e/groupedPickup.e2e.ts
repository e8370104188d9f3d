import { expect, test } from './fixtures';
import {
  DRIVER_NAME,
  findText,
  PLATE,
  pressButton,
  pressKeys,
  signAsProducer,
  signIn,
  WORKSHOP,
} from './steps';

test('a grouped pickup of 6 slips reaches the register with its correction', async ({
  page,
  getRegisterSlips,
}) => {
  await signIn(page);
  await signAsProducer(page, WORKSHOP);
  await page.getByLabel('Truck plate').fill(PLATE);
  await pressButton(page, /^Quantity of/);
  await pressKeys(page, '2.01');
  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: 'Actual' }).last().click();
  await pressButton(page, 'Sign pickup');
  await pressButton(page, 'Confirm and sign');
  await expect(findText(page, 'Pickup sent')).toBeVisible();

  const slips = await getRegisterSlips(WORKSHOP.name);
  expect(slips).toMatchObject(
    Array(6).fill({
      status: 'SENT',
      emittedBy: WORKSHOP.signer,
      takenOverBy: DRIVER_NAME,
      transporters: [{ numberPlate: PLATE }],
    }),
  );
  expect(slips.filter((slip) => slip.wasteDetails.quantity === 2.01)).toMatchObject([
    { wasteDetails: { quantityType: 'REAL' } },
  ]);
});
