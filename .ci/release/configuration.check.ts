import assert from 'node:assert/strict';
import { it } from 'node:test';

import { PRODUCTION_ENVIRONMENT, PRODUCTION_STORE_IDS, runBinary } from './support';

const SAMPLE_PUBLISHER_ID = 'ca-app-pub-3940256099942544';

const readConfig = (environment: Record<string, string | undefined>): string =>
  runBinary(['expo', 'config', '--json'], environment);

for (const variant of [undefined, 'development', 'preview']) {
  it(`uses Google's sample ad ids for APP_VARIANT=${variant}`, () => {
    const config = readConfig({ ...PRODUCTION_STORE_IDS, APP_VARIANT: variant });
    assert.deepEqual(new Set(config.match(/ca-app-pub-\d+/g)), new Set([SAMPLE_PUBLISHER_ID]));
  });
}

it('takes every production id from the environment', () => {
  const config = readConfig(PRODUCTION_ENVIRONMENT);
  const missingIds = Object.values(PRODUCTION_STORE_IDS).filter((id) => !config.includes(id));
  assert.deepEqual(missingIds, []);
  assert.ok(!config.includes(SAMPLE_PUBLISHER_ID));
});

for (const name of Object.keys(PRODUCTION_STORE_IDS)) {
  it(`fails in production without ${name}, and names it`, () => {
    assert.throws(
      () => readConfig({ ...PRODUCTION_ENVIRONMENT, [name]: undefined }),
      new RegExp(`production: ${name} is not set$`, 'm'),
    );
  });
}

it('fails in production when an ad unit id is given as the app id', () => {
  const ADMOB_IOS_APP_ID = PRODUCTION_STORE_IDS.ADMOB_IOS_BANNER_ID;
  assert.throws(
    () => readConfig({ ...PRODUCTION_ENVIRONMENT, ADMOB_IOS_APP_ID }),
    /ADMOB_IOS_APP_ID must match/,
  );
});

it('fails for an unknown variant', () => {
  assert.throws(() => readConfig({ APP_VARIANT: 'prod' }), /APP_VARIANT must be one of/);
});
