import { readFile } from 'node:fs/promises';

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

const MANAGER_NAME = 'Sophie Lemaire';

test('a colleague’s pickup leaves the list without a refresh', async ({ page, browser }) => {
  const colleaguePage = await browser.newPage();
  await signIn(colleaguePage, MANAGER_NAME);
  const openStop = colleaguePage.getByRole('button', { name: WORKSHOP.name });
  await expect(openStop).toBeVisible();

  await signIn(page);
  await signAsProducer(page, WORKSHOP);
  await page.getByLabel('Truck plate').fill(PLATE);
  await pressButton(page, 'Sign pickup');

  await expect(openStop).toBeHidden();
  await colleaguePage.close();
});

test('a note edited in the exported site list is imported onto the route', async ({ page }) => {
  await signIn(page, MANAGER_NAME);
  await page.goto('/sites');
  const csv = await readFile(await pressForDownload(page, 'Export the sites'), 'utf8');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({
    name: 'sites.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv.replace("Fûts derrière l'atelier", 'Fûts sous le préau')),
  });
  await pressButton(page, 'Import these sites');
  await expect(findText(page, 'Sites imported')).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: GARAGE.name }).first().click();
  await expect(findText(page, 'Fûts sous le préau')).toBeVisible();
});
