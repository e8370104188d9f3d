import type { Page } from '@playwright/test';

import type { Translations } from '@/i18n';

import { PRODUCER_CODE } from '../fakes/builders';

import { DAY, POINTS } from './data';
import type { Launch } from './fixtures';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function pressKeys(page: Page, keys: Iterable<string>) {
  for (const key of keys) await pressButton(page, key);
}

export function openGarage(launch: Launch, options: Parameters<Launch>[0] = {}) {
  return launch({ ...DAY, initialUrl: `/point/${POINTS.garage.id}`, ...options });
}

export async function openProducerSignature(page: Page, t: Translations) {
  await page.getByRole('checkbox', { name: t.point.selectAll }).check();
  await pressButton(page, /\(\d+\)$/);
}

export async function signAsProducer(page: Page, t: Translations, keys = PRODUCER_CODE) {
  await page.getByRole('textbox', { name: t.signing.signerName }).fill('Alex Roux');
  await pressKeys(page, keys);
  await pressButton(page, t.common.confirm);
  await page.getByText(t.review.title).waitFor();
}

export async function openReview(page: Page, t: Translations, keys = PRODUCER_CODE) {
  await openProducerSignature(page, t);
  await signAsProducer(page, t, keys);
}

export async function signAll(page: Page, t: Translations, keys = PRODUCER_CODE) {
  await openReview(page, t, keys);
  await pressButton(page, t.review.sign);
}
