import { expect, type Page } from '@playwright/test';

// Fictional people and companies of the simulator's demo day.
export const DRIVER_NAME = 'Karim Benali';
export const PLATE = 'GH-482-KL';
export const WORKSHOP = {
  name: 'Mécanique de Précision Sénart',
  signer: 'Claire Dumont',
  code: '4821',
};
export const GARAGE = { name: 'Garage des Trois Ormes', signer: 'Marc Tessier', code: '3517' };

/** Longer than the delay during which the app ignores a second tap. */
const TAP_INTERVAL_MS = 600;

export async function pressButton(page: Page, name: string | RegExp) {
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function pressKeys(page: Page, keys: string) {
  for (const key of keys) {
    const name = key === '.' ? 'Decimal point' : key;
    await page.getByRole('button', { name, exact: true }).last().click();
  }
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function signIn(page: Page, accountName = DRIVER_NAME) {
  await page.goto('/');
  const consentPage = page.waitForEvent('popup');
  await pressButton(page, 'Sign in with Trackdéchets');
  await (await consentPage).getByRole('button', { name: accountName }).click();
  await pressButton(page, /Transports Valbrie/);
  await expect(findText(page, 'Next stop')).toBeVisible();
}

export async function signAsProducer(page: Page, producer: typeof WORKSHOP, keys = producer.code) {
  await page.getByRole('button', { name: producer.name }).first().click();
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await pressButton(page, /^Sign selected/);
  await page.getByLabel('Your name').fill(producer.signer);
  await page.getByLabel('Your name').blur();
  await pressKeys(page, keys);
  await pressButton(page, 'Confirm');
}

/** Returns the path of the downloaded file. */
export async function pressForDownload(page: Page, name: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, name);
  return (await download).path();
}
