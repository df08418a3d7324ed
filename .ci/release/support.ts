import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Well-formed ids that belong to no account. */
export const PRODUCTION_STORE_IDS = {
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-0000000000000000~0000000001',
  ADMOB_IOS_APP_ID: 'ca-app-pub-0000000000000000~0000000002',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-0000000000000000/0000000003',
  ADMOB_IOS_BANNER_ID: 'ca-app-pub-0000000000000000/0000000004',
  REMOVE_ADS_PRODUCT_ID: 'check.remove_ads',
};

export const PRODUCTION_ENVIRONMENT = { APP_VARIANT: 'production', ...PRODUCTION_STORE_IDS };

/** Runs a binary of node_modules and returns its output. A failure's message includes stderr. */
export const runBinary = (
  [binaryName, ...commandArguments]: string[],
  environment: Record<string, string | undefined>,
  workingDirectory: string = ROOT_DIRECTORY,
): string =>
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', binaryName), commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

/** The directory is deleted when the process exits. */
export const createTemporaryDirectory = (): string => {
  const directory = mkdtempSync(path.join(tmpdir(), 'plumbline-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
};
