import { rm } from 'node:fs/promises'
import { chromium } from '@playwright/test'
import { httpClient } from '@romp/backend/test/support/client'
import { launchRomp, temporaryFolder } from '@romp/backend/test/support/command'
import { LAUNCH } from './device'
import { newPhone, type PhoneOptions } from './phone'

/** `romp demo` on fresh data, and a browser to look at it with. For screenshots and benchmarks. */
export async function openDemo(...demoArgs: string[]) {
  const DATA_DIR = await temporaryFolder()
  const [server, browser] = await Promise.all([
    launchRomp(['demo', ...demoArgs], { DATA_DIR }),
    chromium.launch(LAUNCH),
  ])
  const { url } = server
  const { demo } = await httpClient(url)('getServerInfo')
  if (!demo) throw new Error('The server is not a demo')

  return {
    url,
    ...demo,
    /** Opens `path` as the sample account at this place in Sign-in's list, or signed out for null. */
    async phone(account: number | null, path = '/app', options?: PhoneOptions) {
      const id = account === null ? undefined : demo.accounts[account]?.id
      const session = id ? await httpClient(url)('signInAsSample', { params: { id } }) : undefined
      const page = await newPhone(browser, url, session?.token, options)
      page.on('pageerror', (error) => console.error(error))
      page.on('console', (message) => message.type() === 'error' && console.error(message.text()))
      await page.goto(path)
      return { page, call: httpClient(url, session?.token) }
    },
    async close() {
      await browser.close()
      await server.stop()
      await rm(DATA_DIR, { recursive: true })
    },
  }
}
