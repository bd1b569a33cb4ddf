import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.reactivedogtracker';

const config: ExpoConfig = {
  name: 'Reactive Dog Tracker',
  slug: 'reactive-dog-tracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single', lang: 'en' },
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    apiPort: process.env.API_PORT ?? '3000',
  },
};

export default config;
