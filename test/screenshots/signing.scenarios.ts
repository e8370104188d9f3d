import type { Page } from '@playwright/test';

import { buildSlip } from '../fakes/builders';

import { DAY, GARAGE_SLIPS, LONG_SLIPS, POINTS, WASTES } from './data';
import { setOnline, test } from './fixtures';
import {
  openGarage,
  openProducerSignature,
  openReview,
  pressButton,
  pressKeys,
  signAll,
  signAsProducer,
} from './signingSteps';

function pressFirstField(page: Page, labelPrefix: string) {
  return page.getByRole('button', { name: labelPrefix.trim() }).first().click();
}

test('producer signature', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await openProducerSignature(page, t);
  await page.getByRole('textbox').fill('Alex Roux');
  await pressKeys(page, '12');
  await capture('producer-signature');
  await page.getByRole('button', { name: t.signing.seeSlips }).click();
  await page.getByText(t.signing.slipsTitle, { exact: true }).waitFor();
  await capture('producer-slips');
  await pressButton(page, t.common.close);
  await pressButton(page, t.signing.help.open);
  await page.getByText(t.signing.help.message).waitFor();
  await capture('producer-help');
});

test('producer signature, offline in training', async ({ page, launch, capture, t }) => {
  const phone = await openGarage(launch, { env: 'sandbox', sandboxSlips: GARAGE_SLIPS });
  await setOnline(phone, false);
  await openProducerSignature(page, t);
  await pressKeys(page, '12341');
  await page.getByText(t.signing.repeatCode).waitFor();
  await capture('producer-offline');
  await pressKeys(page, '235');
  await page.getByText(t.signing.codeMismatch).waitFor();
  await capture('producer-code-mismatch');
});

test('producer signature, known signer', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await page.getByText(WASTES.solvents.wasteLabel).click();
  await pressButton(page, t.point.signSelected(1));
  await signAsProducer(page, t);
  await pressButton(page, t.review.sign);
  await pressButton(page, t.outcome.signRemaining);
  await openProducerSignature(page, t);
  await page.getByRole('textbox').click();
  await page.getByRole('radio').waitFor();
  await capture('producer-recent-signers');
});

test('producer signature, eco-organisme', async ({ page, launch, capture, t }) => {
  const ecoOrganisme = { orgId: '1', name: 'Éco-Filière Piles et Solvants' };
  await openGarage(launch, { slips: GARAGE_SLIPS.map((slip) => ({ ...slip, ecoOrganisme })) });
  await openProducerSignature(page, t);
  await page.getByRole('radio', { name: t.signing.ecoOrganisme }).click();
  await capture('producer-eco-organisme');
});

test('signing, long content', async ({ page, launch, capture, t }) => {
  await launch({ ...DAY, slips: LONG_SLIPS, initialUrl: `/point/${POINTS.longName.id}` });
  await openProducerSignature(page, t);
  await page.getByRole('textbox').fill('Marie-Christine de la Rochefoucauld-Montbel');
  await pressKeys(page, '1234');
  await capture('producer-long-names');
  await pressButton(page, t.common.confirm);
  await page.getByText(t.review.title).waitFor();
  await capture('review-long-names');
});

test('quantity review', async ({ page, launch, capture, t }) => {
  const { wasteCode } = WASTES.solvents;
  await openGarage(launch);
  await openReview(page, t);
  await capture('review');
  await pressFirstField(page, t.review.editQuantity(wasteCode, ''));
  await pressKeys(page, '45');
  await pressButton(page, t.common.save);
  await page.getByText(t.errors.validation.QUANTITY_TOO_HIGH).waitFor();
  await capture('review-quantity-invalid');
  const { backspace, separator } = t.common.keys;
  await pressKeys(page, [backspace, backspace, '1', separator, '0', '5']);
  await capture('review-quantity');
  await pressButton(page, t.common.save);
  await pressFirstField(page, t.review.editPackaging(wasteCode, ''));
  await page.getByRole('button', { name: t.review.increase('').trim() }).click();
  await capture('review-packaging');
  await pressButton(page, t.common.save);
  await capture('review-corrected');
  await pressButton(page, t.review.sign);
  await page.getByText(t.review.changes.largeChange).waitFor();
  await capture('review-changes');
});

test('quantity review, to fill in', async ({ page, launch, capture, t }) => {
  const base = { point: POINTS.garage, codeHolder: null };
  const slips = [
    buildSlip({ ...base, ...WASTES.rags, quantityGrams: null, packaging: [], isAppendix1: true }),
    buildSlip({ ...base, ...WASTES.oil, status: 'SIGNED_BY_PRODUCER', isLoadEditable: false }),
  ];
  await openGarage(launch, { slips, plates: [] });
  await openProducerSignature(page, t);
  await pressButton(page, t.review.sign);
  await page.getByText(t.errors.validation.PLATE_REQUIRED).waitFor();
  await capture('review-plate-missing');
  await page.getByText(t.review.locked).scrollIntoViewIfNeeded();
  await capture('review-appendix-1');
});

test('quantity review, save failure', async ({ page, launch, capture, t }) => {
  const phone = await openGarage(launch);
  await setOnline(phone, false);
  await phone.evaluate(({ device }) => void (device.storage.writeError = new Error('ENOSPC')));
  await signAll(page, t, '12341234');
  await page.getByText(t.review.notSaved).waitFor();
  await capture('review-save-failed');
});

test('pickup, sent', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await signAll(page, t);
  await page.getByText(t.outcome.sent.title).waitFor();
  await capture('pickup-sent');
});

test('pickup, sending', async ({ page, launch, capture, t }) => {
  const phone = await openGarage(launch);
  await phone.evaluate(({ api }) => api.failNext('sendBatch', 'stall'));
  await signAll(page, t);
  await page.getByText(t.outcome.sending.title).waitFor();
  await capture('pickup-sending');
});

test('pickup, saved', async ({ page, launch, capture, t }) => {
  await setOnline(await openGarage(launch), false);
  await signAll(page, t, '12341234');
  await page.getByText(t.outcome.saved.title).waitFor();
  await capture('pickup-saved');
});

test('pickup, conflict', async ({ page, launch, capture, t }) => {
  const phone = await openGarage(launch);
  await openReview(page, t);
  await phone.evaluate(({ api }, id) => api.removeSlip(id), GARAGE_SLIPS[3]!.id);
  await pressButton(page, t.review.sign);
  await page.getByText(t.outcome.conflict.title).waitFor();
  await capture('pickup-conflict');
});

test('pickup, code refused', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await signAll(page, t, '9999');
  await page.getByText(t.outcome.refused.title).waitFor();
  await capture('pickup-refused');
  await pressButton(page, t.signing.again.title);
  await page.getByText(t.signing.enterCode).waitFor();
  await capture('code-again');
});
