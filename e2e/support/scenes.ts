import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { type Controls, loadRoute, openApp, test } from './app';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 350;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  wide: { width: 1024, height: 768 },
};

/** Fails on an accessibility finding that axe rates serious or critical. */
export const expectNoSeriousViolation = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[data-testid=simulator]')
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(findings).toEqual([]);
};

interface Scene {
  route: string;
  controls?: Controls;
  isImperial?: boolean;
}

type Capture = (name: string) => Promise<void>;

/** Returns a function that writes the page as it is at each viewport size, and runs axe on it. */
export const createCapture =
  (page: Page, theme: string): Capture =>
  async (name) => {
    for (const [sizeName, size] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(size);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${theme}-${sizeName}/${name}.png`,
        style: '[data-testid=simulator], .__expo_fast_refresh { display: none !important }',
      });
    }
    await page.setViewportSize(VIEWPORTS.phone);
    await expectNoSeriousViolation(page);
  };

/** Runs `script` from a fresh install once per theme. It calls `capture` in each state. */
export const defineScene = (
  title: string,
  { route, controls, isImperial = false }: Scene,
  script: (page: Page, capture: Capture) => Promise<void>,
) => {
  for (const theme of ['Dark', 'Sunlight']) {
    test(`${title} (${theme.toLowerCase()})`, async ({ page }) => {
      await openApp(page, '/settings');
      for (const name of [theme, isImperial ? 'Imperial' : 'Metric']) {
        await page.getByRole('radio', { name }).click();
        await expect(page.getByRole('radio', { name })).toBeChecked();
      }
      await loadRoute(page, route, controls);
      await page.getByRole('heading').first().waitFor();
      await script(page, createCapture(page, theme.toLowerCase()));
    });
  }
};
