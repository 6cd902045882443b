const SOURCE = '\\.[jt]sx?$'

/** Libraries that ship plain CommonJS are left alone, which halves a cold run. */
const NEEDS_BABEL =
  'react-native|expo|@react-navigation|standard-navigation|@shopify|d3|internmap|delaunator|robust-predicates|uuid'

function projectFor(platform) {
  const { transform, moduleNameMapper } = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, options] = transform[SOURCE]
  const babel = [
    transformer,
    { ...options, presets: [require.resolve('expo/internal/babel-preset')] },
  ]
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    // Screens run under both presets. Code that knows no platform runs once.
    testMatch: platform === 'ios' ? ['**/*.test.ts?(x)'] : ['**/*.test.tsx'],
    transform: { [SOURCE]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/\\.pnpm/(?![^/]*/node_modules/(@[^/]+/)?[^/]*(${NEEDS_BABEL}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-mocks.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/each-test.ts'],
  }
}

// Only a hang should reach the timeout: no test depends on the machine's speed.
module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 }
