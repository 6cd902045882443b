import { AxeBuilder } from '@axe-core/playwright'
import { test as base, expect, type Page } from '@playwright/test'
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@romp/backend/test/support/server'
import { newPhone, type PhoneOptions } from './phone'

interface Fixtures {
  serverOptions: TestServerOptions
  /** The real server on a fresh database. Its clock runs, and `server.pass` moves it on. */
  server: TestServer
  /** Opens `path` on a new phone, signed in as `user`, or signed out for null. */
  phone: (user: { token: string } | null, path?: string, options?: PhoneOptions) => Promise<Page>
  /** Console errors that a test provokes. Chromium logs one for each refused or failed request. */
  allowedErrors: RegExp[]
}

/** A test fails on any console error, and on any request that leaves our server. */
export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ running: true, ...serverOptions })
    await provide(server)
    await server.stop()
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  allowedErrors: ({}, provide) => provide([]),

  phone: async ({ browser, server, allowedErrors }, provide) => {
    const pages: Page[] = []
    const errors: string[] = []
    const strays: string[] = []
    const noteAddress = (address: string) => {
      const { protocol, host } = new URL(address)
      if (/^(http|ws)s?:$/.test(protocol) && host !== new URL(server.url).host) strays.push(address)
    }

    await provide(async (user, path = '/app', options = {}) => {
      const page = await newPhone(browser, server.url, user?.token, options)
      pages.push(page)
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`)
      })
      page.on('request', (request) => noteAddress(request.url()))
      page.on('websocket', (socket) => noteAddress(socket.url()))
      await page.goto(path)
      return page
    })

    const unexpected = errors.filter((text) => !allowedErrors.some((each) => each.test(text)))
    await Promise.all(pages.map((page) => page.context().close()))
    expect(unexpected, 'errors in the browser console').toEqual([])
    expect(strays, 'requests that left our server').toEqual([])
  },
})

export { expect }

/** Fails on any serious or critical axe violation on the page as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze()
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    )
  expect(serious, 'serious accessibility violations').toEqual([])
}
