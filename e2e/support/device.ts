import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'
import { browserPath } from './browser.js'

/** Skia needs WebGL, which SwiftShader provides without a graphics card. */
export const LAUNCH: LaunchOptions = {
  executablePath: browserPath,
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'],
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
} satisfies BrowserContextOptions
