import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { ANDROID_PERMISSIONS, IOS_USAGE_DESCRIPTIONS } from './reviewedCapabilities';
import {
  createTemporaryDirectory,
  PRODUCTION_ENVIRONMENT,
  ROOT_DIRECTORY,
  runBinary,
} from './support';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type ManifestElement = { $: Record<string, string | undefined> };

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

const projectDirectory = createTemporaryDirectory();

const runInProject = (command: string[]): string =>
  runBinary(command, PRODUCTION_ENVIRONMENT, projectDirectory);

const readProjectFile = (filePath: string): string =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8');

const runAutolinking = (command: string, platform: string) =>
  JSON.parse(runInProject(['expo-modules-autolinking', command, '-p', platform, '--json']));

const listExpoModules = (platform: 'android' | 'apple'): ExpoModule[] =>
  runAutolinking('resolve', platform).modules;

const copyProjectWithoutDev = (): void => {
  const filePaths = execFileSync('git', ['ls-files', '-z', '--', '.', ':!dev'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  for (const filePath of filePaths.split('\0').filter(Boolean)) {
    cpSync(path.join(ROOT_DIRECTORY, filePath), path.join(projectDirectory, filePath));
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
};

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

// Expo's own manifest reader rejects the empty manifest that many libraries have.
const readManifest = async (sourceDirectory: string): Promise<Manifest> => {
  const xml = await XML.readXMLAsync({ path: path.join(sourceDirectory, MANIFEST_PATH) });
  return { manifest: xml.manifest || {} } as Manifest;
};

const readLibraryManifests = (): Promise<Manifest[]> => {
  const dependencies = Object.values<{ platforms: { android: { sourceDir: string } | null } }>(
    runAutolinking('react-native-config', 'android').dependencies,
  );
  const sourceDirectories = [
    ...listExpoModules('android').flatMap(({ projects }) => projects ?? []),
    ...dependencies.flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
  return Promise.all(
    sourceDirectories
      .filter((directory) => existsSync(path.join(directory, MANIFEST_PATH)))
      .map(readManifest),
  );
};

const getName = (element: ManifestElement): string | undefined => element.$['android:name'];
const isRemoval = (element: ManifestElement): boolean => element.$['tools:node'] === 'remove';

const listPermissions = ({ manifest }: Manifest): ManifestElement[] => [
  ...(manifest['uses-permission'] ?? []),
  ...(manifest['uses-permission-sdk-23'] ?? []),
];

const listServices = ({ manifest }: Manifest): ManifestElement[] =>
  manifest.application?.[0].service ?? [];

before(() => {
  copyProjectWithoutDev();
  runInProject(['expo', 'prebuild', '--no-install']);
});

describe('Android', () => {
  let appManifest: Manifest;
  let libraryManifests: Manifest[];

  /** What Gradle's manifest merger keeps: every element that the app's manifest does not remove. */
  const mergeElements = (list: (manifest: Manifest) => ManifestElement[]): ManifestElement[] => {
    const removedNames = list(appManifest).filter(isRemoval).map(getName);
    return [appManifest, ...libraryManifests]
      .flatMap(list)
      .filter((element) => !removedNames.includes(getName(element)));
  };

  before(async () => {
    appManifest = await readManifest(path.join(projectDirectory, 'android/app'));
    libraryManifests = await readLibraryManifests();
  });

  it('requests exactly the reviewed permissions', () => {
    const names = new Set(mergeElements(listPermissions).map(getName));
    assert.deepEqual([...names].sort(), Object.keys(ANDROID_PERMISSIONS).sort());
  });

  it('declares no foreground service', () => {
    const services = mergeElements(listServices);
    const foregroundServices = services.filter(({ $ }) => $['android:foregroundServiceType']);
    assert.deepEqual(foregroundServices.map(getName), []);
  });

  it('turns off backup', () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
    assert.equal($['android:allowBackup'], 'false');
    assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    it(`excludes all storage from ${section}`, async () => {
      const xml = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
      const rules = (await XML.parseXMLAsync(xml)) as Record<
        string,
        Record<string, { exclude: ManifestElement[] }[]>
      >;
      const domains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);
      assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
    });
  }

  it("removes ML Kit's metrics transport", () => {
    assert.deepEqual(listServices(appManifest).filter(isRemoval).map(getName), [
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    ]);
  });

  it('delays app measurement until the ads SDK is initialised', () => {
    const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      appManifest,
      'com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT',
    );
    assert.equal(value, 'true');
  });
});

describe('iOS', () => {
  const readInfoPlist = (): string => readProjectFile('ios/Plumbline/Info.plist');

  it('has exactly the reviewed usage strings', () => {
    const keys = readInfoPlist().match(/(?<=<key>)\w+UsageDescription(?=<\/key>)/g);
    assert.deepEqual(keys?.sort(), Object.keys(IOS_USAGE_DESCRIPTIONS).sort());
  });

  it("has no library's default usage string", () => {
    assert.doesNotMatch(readInfoPlist(), /Allow \$\(PRODUCT_NAME\)/);
  });

  it('has no background mode', () => {
    assert.doesNotMatch(readInfoPlist(), /UIBackgroundModes/);
  });

  it('has no entitlement', () => {
    assert.doesNotMatch(readProjectFile('ios/Plumbline/Plumbline.entitlements'), /<key>/);
  });

  it('delays app measurement until the ads SDK is initialised', () => {
    assert.match(readInfoPlist(), /<key>GADDelayAppMeasurementInit<\/key>\s*<true\/>/);
  });

  it('declares no tracking in its privacy manifest', () => {
    const privacyManifest = readProjectFile('ios/Plumbline/PrivacyInfo.xcprivacy');
    assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});

for (const platform of ['android', 'apple'] as const) {
  it(`autolinks modules/field-sensors on ${platform}`, () => {
    assert.ok(listExpoModules(platform).some(({ packageName }) => packageName === 'field-sensors'));
  });
}
