import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const STATIC_PORT = 4173;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = (): string => {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
};

// APP_URL runs the tests against `npm run dev` in place of the static build.
const appUrl = process.env.APP_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: appUrl ?? `http://localhost:${STATIC_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: appUrl
    ? undefined
    : {
        command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${STATIC_PORT}`,
        port: STATIC_PORT,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
