import path from 'node:path';

import { test as base, type JSHandle, type Page } from '@playwright/test';

import type { Slip } from '@/api/types';
import { createI18n, type Language, type Translations } from '@/i18n';
import type { registerApp } from '@/registerApp';
import { MAX_SCALED_FONT_SIZE } from '@/theme/typography';

import type { createFakePhone, FakePhone, PhoneOptions } from '../fakes/phone';
import type { seedPickup } from '../fakes/seedPickup';

declare const window: Window & {
  createFakePhone: typeof createFakePhone;
  registerApp: typeof registerApp;
  seedPickup: typeof seedPickup;
};

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 390, height: 844 };
const RENDER_DELAY_MS = 250;

interface LaunchOptions extends Omit<PhoneOptions, 'prepare' | 'language' | 'theme'> {
  initialUrl?: string;
  /** Runs before the app starts. `phone.evaluate` reaches the fakes, which live in the page. */
  prepare?(phone: JSHandle<FakePhone>): Promise<unknown>;
}

interface Fixtures {
  t: Translations;
  launch(options?: LaunchOptions): Promise<JSHandle<FakePhone>>;
  /** Saves the screen at both sizes in both themes, and once with 200% text. */
  capture(name: string): Promise<void>;
}

export type Launch = Fixtures['launch'];

export function setOnline(phone: JSHandle<FakePhone>, isOnline: boolean) {
  return phone.evaluate(({ api, device }, value) => {
    api.isOffline = !value;
    device.connectivity.emit(value);
  }, isOnline);
}

export function seedPickupInPage(phone: JSHandle<FakePhone>, slips: Slip[], code?: string) {
  return phone.evaluate((fakes, pickup) => window.seedPickup(fakes, pickup.slips, pickup.code), {
    slips,
    code,
  });
}

/** A browser has no system font scale, so this applies the one that a phone would at 200%. */
function doubleTextSize(page: Page) {
  return page.evaluateHandle((maxFontSize) => {
    const originals = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
      .filter((element) => !/ionicons/i.test(element.style.fontFamily))
      .map((element) => ({ element, cssText: element.style.cssText }));
    for (const { element } of originals) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(2, Math.max(1, maxFontSize / parseFloat(fontSize)));
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return {
      restore: () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText)),
    };
  }, MAX_SCALED_FONT_SIZE);
}

export const test = base.extend<Fixtures>({
  t: ({ locale }, provide) => provide(createI18n(locale === 'fr-FR' ? 'fr' : 'en').t),

  launch: ({ page }, provide, { project }) =>
    provide(async ({ initialUrl = '/', prepare, ...options } = {}) => {
      page.on('pageerror', (error) => console.error(error));
      await page.goto(initialUrl);
      const phone = await page.evaluateHandle(
        (phoneOptions) => window.createFakePhone(phoneOptions),
        { ...options, language: project.name as Language },
      );
      await prepare?.(phone);
      await phone.evaluate(({ services }) => window.registerApp(services));
      return phone;
    }),

  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      async function saveScreenshot(variant: string) {
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, name, `${project.name}-${variant}.png`),
        });
      }

      await page.evaluate(() => document.fonts.ready);
      await page.mouse.move(0, 0);
      for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await saveScreenshot(`${viewport.width}x${viewport.height}-${colorScheme}`);
        }
      }
      const doubledText = await doubleTextSize(page);
      await saveScreenshot('360x640-text200');
      await doubledText.evaluate(({ restore }) => restore());
      await page.setViewportSize(LARGE_VIEWPORT);
    }),
});
