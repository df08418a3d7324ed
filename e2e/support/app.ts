import { expect, type Page, test as baseTest } from '@playwright/test';

export type Controls = Record<string, string | number | boolean>;

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tap = (page: Page, name: string | RegExp) => getButton(page, name).last().click();

/** Loads `route` with simulator controls in the URL. The database and files survive this. */
export const loadRoute = (page: Page, route: string, controls: Controls = {}) => {
  const entries = Object.entries(controls).map(([key, value]) => [key, String(value)]);
  const separator = route.includes('?') ? '&' : '?';
  return page.goto(`${route}${separator}${new URLSearchParams(entries)}`);
};

/** Launches a fresh install at `route` and acknowledges the notice. */
export const openApp = async (page: Page, route = '/', controls: Controls = {}) => {
  await loadRoute(page, route, controls);
  await tap(page, 'I understand');
  await expect(getButton(page, 'I understand')).toBeHidden();
};

/** Runs a command of the simulator panel, and gives it `file` if it asks for one. */
export const runSimulatorCommand = async (
  page: Page,
  label: string,
  file?: string | { name: string; mimeType: string; buffer: Buffer },
) => {
  await getButton(page, 'Simulator').dispatchEvent('click');
  const fileChooser = file && page.waitForEvent('filechooser');
  await tap(page, label);
  if (file) await (await fileChooser).setFiles(file);
  await expect(page.getByText(/(Recording|data) loaded/)).toBeVisible();
  await tap(page, 'Close');
};

/** Sets a switch, choice or field of the simulator panel while the app runs. */
export const setSimulatorControl = async (
  page: Page,
  groupTitle: string,
  label: string,
  value: string | boolean,
) => {
  await getButton(page, 'Simulator').dispatchEvent('click');
  await tap(page, groupTitle);
  const control = page.getByRole('dialog').last().getByLabel(label, { exact: true });
  if (typeof value === 'boolean') await control.setChecked(value);
  else if ((await control.getAttribute('role')) !== 'radiogroup') await control.fill(value);
  else await control.getByRole('radio', { name: value, exact: true }).click();
  await tap(page, 'Close');
};
