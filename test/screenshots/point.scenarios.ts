import { buildSlip } from '../fakes/builders';

import { DAY, LONG_SLIPS, POINTS, WASTES } from './data';
import { test } from './fixtures';
import { openGarage, pressButton, signAll } from './signingSteps';

test('point', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await page.getByText(t.point.selectAll).waitFor();
  await capture('point');
  await page.getByText(t.point.selectAll).click();
  await page.getByText(WASTES.oil.wasteLabel).evaluate((node) => node.scrollIntoView(false));
  await capture('point-selected');
});

test('point, mixed slips', async ({ page, launch, capture, t }) => {
  const point = POINTS.workSite;
  const slips = [
    buildSlip({ point, ...WASTES.oil, blockers: ['CARRIER_CONTACT_MISSING'] }),
    buildSlip({ point, ...WASTES.rags, quantityGrams: null, packaging: [], isAppendix1: true }),
    buildSlip({ point, ...WASTES.filters, codeHolder: { orgId: '1', name: 'Stockage du Val' } }),
    buildSlip({ point, ...WASTES.soil, status: 'SIGNED_BY_PRODUCER', codeHolder: null }),
  ];
  await launch({ ...DAY, slips, initialUrl: `/point/${point.id}` });
  await page.getByText(t.point.selectAll).waitFor();
  await capture('point-blocked');
  await page.getByText(t.point.selectAll).click();
  await page.getByText(t.point.otherSigner).evaluate((node) => node.scrollIntoView(false));
  await capture('point-signing-groups');
});

test('point, long content', async ({ page, launch, capture, t }) => {
  await launch({ ...DAY, slips: LONG_SLIPS, initialUrl: `/point/${POINTS.longName.id}` });
  await page.getByText(t.point.selectAll).click();
  await page.getByText(t.point.signSelected(20)).waitFor();
  await capture('point-long-names');
  await page
    .getByText('16 05 06*')
    .first()
    .evaluate((node) => node.scrollIntoView());
  await capture('point-long-adr');
});

test('point, skipped', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await pressButton(page, t.point.skip.open);
  await page.getByText(t.point.skip.title).waitFor();
  await capture('point-skip-dialog');
  await page.getByText(t.point.skip.reasons.WASTE_NOT_READY).click();
  await page.getByText(t.point.skip.skipped).waitFor();
  await capture('point-skipped');
});

test('point, done', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await signAll(page, t);
  await pressButton(page, t.common.done);
  await page.getByRole('button', { name: POINTS.garage.origin.name }).click();
  await page.getByText(t.point.collected).last().waitFor();
  await capture('point-done');
});

test('point, not found', async ({ page, launch, capture, t }) => {
  await openGarage(launch, { slips: [] });
  await page.getByText(t.point.notFound.title).waitFor();
  await capture('point-not-found');
});

test('site', async ({ page, launch, capture, t }) => {
  await openGarage(launch);
  await pressButton(page, t.point.editSite);
  await page.getByText(t.site.positionKnown).waitFor();
  await capture('site');
  await pressButton(page, t.site.measure);
  await page.getByText(t.site.positionMeasured).waitFor();
  await pressButton(page, t.common.back);
  await page.getByText(t.common.discardChanges.title).waitFor();
  await capture('site-leave-dialog');
});
