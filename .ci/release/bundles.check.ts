import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { FONT_FAMILIES } from '../../src/theme/tokens';
import { createTemporaryDirectory, PRODUCTION_ENVIRONMENT, runBinary } from './support';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 8_000_000;
const ICON_FONT_NAME = 'MaterialCommunityIcons';
// expo-router imports this for its native tabs on Android, whether or not an app has any.
const ROUTER_FONT_NAME = 'MaterialSymbols_400Regular';

interface Bundle {
  sizeBytes: number;
  /** The source files, as in "/src/App.tsx". */
  sources: string[];
  fontNames: string[];
}

type Bundles = Record<(typeof PLATFORMS)[number], Bundle>;

const exportBundles = (projectRoot: string, environment: Record<string, string>): Bundles => {
  const outputDirectory = path.join(createTemporaryDirectory(), 'export');
  const options = ['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runBinary(['expo', 'export', ...platformOptions, ...options, projectRoot], environment);

  const readJson = (filePath: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
  const { fileMetadata } = readJson('metadata.json');
  const assets = Object.values<{ name: string; type: string; fileHashes: string[] }>(
    readJson('assetmap.json'),
  );

  const readBundle = (platform: string): Bundle => {
    const { bundle, assets: platformAssets } = fileMetadata[platform];
    const hashes = platformAssets.map((asset: { path: string }) => path.basename(asset.path));
    return {
      sizeBytes: statSync(path.join(outputDirectory, bundle)).size,
      sources: readJson(`${bundle}.map`).sources,
      fontNames: assets
        .filter(({ type, fileHashes }) => /^[ot]tf$/.test(type) && hashes.includes(fileHashes[0]))
        .map(({ name }) => name),
    };
  };
  return { android: readBundle('android'), ios: readBundle('ios') };
};

describe('the release entry point', () => {
  let bundles: Bundles;

  before(() => {
    bundles = exportBundles('.', PRODUCTION_ENVIRONMENT);
  });

  for (const platform of PLATFORMS) {
    it(`holds the real billing adapter and no file from dev/ or test/ on ${platform}`, () => {
      const { sources } = bundles[platform];
      assert.ok(sources.includes('/src/services/device/billing.ts'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test)\//.test(source)),
        [],
      );
    });

    it(`is at most 8 MB of Hermes bytecode on ${platform}`, (context) => {
      const { sizeBytes } = bundles[platform];
      context.diagnostic(`${(sizeBytes / 1e6).toFixed(2)} MB`);
      assert.ok(sizeBytes <= MAX_BYTECODE_BYTES, `sizeBytes is ${sizeBytes}`);
    });

    it(`imports one icon font and only the text weights in use on ${platform}`, () => {
      assert.deepEqual(
        bundles[platform].fontNames.filter((name) => name !== ROUTER_FONT_NAME).sort(),
        [...Object.values(FONT_FAMILIES), ICON_FONT_NAME].sort(),
      );
    });
  }
});

describe('the development entry point', () => {
  let bundles: Bundles;

  before(() => {
    bundles = exportBundles('dev', { APP_VARIANT: 'development' });
  });

  for (const platform of PLATFORMS) {
    it(`holds the fake billing and neither store library on ${platform}`, () => {
      const { sources } = bundles[platform];
      assert.ok(sources.some((source) => source.endsWith('/fakes/billing.ts')));
      assert.deepEqual(
        sources.filter((source) => /\/(expo-iap|react-native-google-mobile-ads)\//.test(source)),
        [],
      );
    });
  }
});
