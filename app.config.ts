import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Homekit Dashboard',
  slug: 'homekit-dashboard',
  platforms: ['ios', 'web'],
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
