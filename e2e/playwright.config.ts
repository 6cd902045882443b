import { defineConfig } from '@playwright/test'
import { LAUNCH, PHONE } from './support/device'

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Only a hang should reach these: no test depends on the machine's speed.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: LAUNCH,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
