import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

const { exp: rootConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// dev/ only serves JavaScript, so the plugins, which shape the native projects, are left out.
const config: ExpoConfig = {
  ...rootConfig,
  plugins: [],
  icon: '../assets/icon.png',
  web: { favicon: path.join(__dirname, '../assets/icon.png') },
};

export default config;
