import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Romp',
  slug: 'romp',
  scheme: 'romp',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
}

export default config
