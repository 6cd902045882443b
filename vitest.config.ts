import { defineConfig } from 'vitest/config'

/** These start their own processes and databases, so running them on each engine adds nothing. */
const OPERATIONS = 'apps/backend/test/operations/*.test.ts'

export default defineConfig({
  test: {
    // Only a hang should reach these: no test depends on the machine's speed.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    // Each file has its own server and database. Loading the modules anew for each costs as much as the tests.
    isolate: false,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'shared', include: ['packages/shared/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'backend',
          include: ['apps/backend/{src,test}/**/*.test.ts'],
          globalSetup: 'apps/backend/test/support/global-setup.ts',
          exclude: [OPERATIONS],
        },
      },
      { extends: true, test: { name: 'operations', include: [OPERATIONS], testTimeout: 600_000 } },
    ],
  },
})
