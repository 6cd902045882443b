import { browserPath } from '../e2e/support/browser.js'
import { tests } from './lib/checks.js'
import { install } from './lib/install.js'
import { main, step } from './lib/run.js'
import { build } from './lib/targets.js'

await main(async () => {
  await install()
  await step('Rules and server', () => tests.embedded())
  await step('Screens, under the iOS and Android presets', () => tests.screens())

  if (browserPath) {
    await build()
    await step('In the browser', () => tests.browser())
  } else if (process.env.CI) {
    throw new Error('CI must run the browser tests, and no Chromium or Chrome was found')
  } else {
    console.error('Browser tests were SKIPPED: install Chromium or Chrome, or set CHROME_PATH.')
  }
})
