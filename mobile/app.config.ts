/// <reference types="expo/types" />
import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Kitchen Orders',
  slug: 'community-kitchen-orders',
  scheme: 'kitchenorders',
  version,
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: {
    typedRoutes: true,
    // Set by the web build alone: on a phone it would be put in front of every asset and link.
    baseUrl: process.env.KITCHEN_WEB_PATH,
  },
  extra: { serverUrl: process.env.KITCHEN_SERVER_URL },
};

export default config;
