import { buildCompany, buildSlip } from '../fakes/builders';

import { DAY, DAY_SLIPS, LONG_SLIPS, POINTS, WASTES } from './data';
import { setOnline, test } from './fixtures';
import { openGarage, pressButton, signAll } from './signingSteps';

test('to collect', async ({ page, launch, capture, t }) => {
  await launch(DAY);
  await page.getByText(t.collect.nextStop).waitFor();
  await capture('to-collect');
});

test('to collect, later in the day', async ({ page, launch, capture, t }) => {
  const phone = await launch(DAY);
  await page.getByText(POINTS.bodyShop.origin.name).click();
  await pressButton(page, t.point.skip.open);
  await page.getByText(t.point.skip.reasons.SITE_CLOSED).click();
  await pressButton(page, t.common.back);
  await setOnline(phone, false);
  await pressButton(page, t.collect.openStop);
  await signAll(page, t, '12341234');
  await pressButton(page, t.common.done);
  await page.getByText(t.collect.nextStop).scrollIntoViewIfNeeded();
  await capture('to-collect-in-progress');
  await page.getByText(POINTS.garage.origin.name).scrollIntoViewIfNeeded();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 2000);
  await capture('to-collect-done-and-skipped');
});

test('to collect, all done', async ({ page, launch, capture, t }) => {
  await openGarage(launch, { slips: DAY_SLIPS.slice(0, 2) });
  await signAll(page, t);
  await pressButton(page, t.common.done);
  await page.getByText(t.collect.allDone.title).waitFor();
  await capture('to-collect-all-done');
});

test('to collect, filtered', async ({ page, launch, capture, t }) => {
  await launch(DAY);
  await pressButton(page, t.collect.filter.open);
  await page.getByRole('radio', { name: 'T3' }).click();
  await capture('to-collect-filtered');
  await page.getByRole('textbox').fill('Lyon');
  await page.getByText(t.collect.filter.noMatch).waitFor();
  await capture('to-collect-no-match');
});

test('to collect, location denied', async ({ page, launch, capture, t }) => {
  await launch({
    ...DAY,
    prepare: (phone) => phone.evaluate(({ device }) => void (device.location.isGranted = false)),
  });
  await page.getByText(t.collect.locationDenied.title).waitFor();
  await capture('to-collect-location-denied');
});

test('to collect, blocked', async ({ page, launch, capture, t }) => {
  const slip = buildSlip({ point: POINTS.garage, ...WASTES.oil, blockers: ['RECEIPT_MISSING'] });
  await launch({ ...DAY, slips: [slip, ...DAY_SLIPS.slice(2)] });
  await page.getByText(t.errors.blockers.RECEIPT_MISSING.action).waitFor();
  await capture('to-collect-blocked');
});

test('to collect, read-only', async ({ page, launch, capture, t }) => {
  await launch({ ...DAY, companies: [buildCompany({ role: 'READER', canSign: false })] });
  await page.getByText(t.collect.readOnly).waitFor();
  await capture('to-collect-read-only');
});

test('to collect, long names in training', async ({ page, launch, capture, t }) => {
  await launch({ ...DAY, env: 'sandbox', sandboxSlips: [...LONG_SLIPS, ...DAY_SLIPS] });
  await page.getByText(t.collect.nextStop).waitFor();
  await capture('to-collect-long-names');
});

test('to collect, empty', async ({ page, launch, capture, t }) => {
  const phone = await launch();
  await page.getByText(t.collect.empty.title).waitFor();
  await capture('to-collect-empty');
  await phone.evaluate(({ api }) => {
    api.otherFamilyCounts = [
      { family: 'ASBESTOS', count: 2 },
      { family: 'MEDICAL', count: 1 },
    ];
  });
  await pressButton(page, t.common.refresh);
  await page.getByText(t.collect.otherFamilies.title(3)).waitFor();
  await capture('to-collect-other-families');
});

test('to collect, loading', async ({ page, launch, capture, t }) => {
  await launch({
    prepare: (phone) =>
      phone.evaluate(({ api, device }) => {
        device.files.entries.clear();
        api.failNext('getRoute', 'stall');
      }),
  });
  await page.getByRole('progressbar', { name: t.common.loading }).waitFor();
  await capture('to-collect-loading');
});

test('to collect, never loaded', async ({ page, launch, capture, t }) => {
  await launch({
    prepare: async (phone) => {
      await phone.evaluate(({ device }) => device.files.entries.clear());
      await setOnline(phone, false);
    },
  });
  await page.getByText(t.collect.unavailable).waitFor();
  await capture('to-collect-unavailable');
});
