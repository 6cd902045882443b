import type { Browser, BrowserContextOptions, Page } from '@playwright/test'
import type { Point } from '@romp/shared'
import { PHONE } from './device'

/** Where the app's web build keeps its session. */
const TOKEN_KEY = 'romp.token'

export interface PhoneOptions extends BrowserContextOptions {
  /** Grants the location permission, with the phone standing here. Without it, it is denied. */
  at?: Point
}

/** A blank page with storage of its own, signed in if given a token. */
export async function newPhone(
  browser: Browser,
  url: string,
  token: string | undefined,
  { at, ...options }: PhoneOptions = {},
): Promise<Page> {
  const localStorage = token ? [{ name: TOKEN_KEY, value: token }] : []
  const context = await browser.newContext({
    ...PHONE,
    baseURL: url,
    storageState: { cookies: [], origins: token ? [{ origin: url, localStorage }] : [] },
    permissions: at ? ['geolocation'] : [],
    geolocation: at && { latitude: at.lat, longitude: at.lng },
    ...options,
  })
  return context.newPage()
}

/** Saves NAME-light.png and NAME-dark.png. */
export async function shoot(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(500)
    await page.screenshot({ path: `${name}-${colorScheme}.png` })
  }
}
