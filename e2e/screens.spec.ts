import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { PASSWORD } from '@romp/backend/test/support/server'
import { expect, expectAccessible, test } from './support/fixtures'
import { sidewaysOverflow, smallTargets } from './support/layout'
import { seedLongNames } from './support/long-names'

const SMALL_PHONE = { viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' } as const
const SCREEN_TABLES = join(import.meta.dirname, '../apps/mobile/src/navigation/screens')

/** The link of every screen that stands over the tabs, such as `dogs/:dogId`. */
const declaredLinks = () =>
  readdirSync(SCREEN_TABLES)
    .flatMap((file) => readFileSync(join(SCREEN_TABLES, file), 'utf8').match(/path: '.+?'/g) ?? [])
    .map((entry) => entry.slice("path: '".length, -1))

/** Follows a link inside the running app, which is far quicker than loading it again. */
const follow = (page: Page, link: string) =>
  page.evaluate((address) => {
    history.pushState(null, '', address)
    dispatchEvent(new PopStateEvent('popstate'))
  }, `/app/${link}`)

/** Waits for `sign`, which only the loaded screen shows, then checks the screen. */
const inspect = (page: Page, name: string, sign: RegExp) =>
  test.step(name, async () => {
    await expect.poll(() => page.locator('body').ariaSnapshot()).toMatch(sign)
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
    expect.soft(await smallTargets(page), `small controls on ${name}`).toEqual([])
    expect.soft(await sidewaysOverflow(page), `overflow on ${name}`).toEqual([])
    await expectAccessible(page)
  })

test('every screen holds long names on a small phone', async ({ server, phone }) => {
  const { owner, sitter, theirDog, park, vet, post, threadId, booking, report } =
    await seedLongNames(server)
  const owners = {
    map: /Commons/,
    services: /Walk \$40/,
    inbox: /Call me/,
    profile: /Bergamasco/,
    '': /zoomies/,
    [`dogs/${theirDog.id}`]: /Needs space/,
    [`people/${sitter.id}`]: /button "Message/,
    [`followers/user/${sitter.id}`]: /heading "Followers/,
    'dog-form': /Dog's name/,
    search: /Search dogs and people/,
    notifications: /missing near you/,
    settings: /Delete account/,
    'settings/profile': /Your name/,
    'settings/password': /Current password/,
    'settings/blocked': /Unblock/,
    [`providers/${sitter.id}`]: /button "Book"/,
    [`providers/${sitter.id}/book`]: /Booking fee/,
    bookings: /heading "My bookings/,
    [`bookings/${booking.id}`]: /Cancel booking/,
    [`chat/${threadId}`]: /Call me/,
    'add-park': /heading "Add a park/,
    [`parks/${park.id}`]: /Wolfgang/,
    [`places/${vet.id}`]: /Veterinary/,
    compose: /Here now/,
    [`posts/${post.id}`]: /Wilhelmina/,
    rescue: /Wolfgang/,
    [`rescue/${report.id}`]: /heading "Last seen/,
    'report-a-dog': /Description/,
    assistant: /Your question/,
    premium: /Manage/,
    insights: /Commons/,
    support: /heading "Support/,
  }
  const sitters = { 'provider-mode': /Accept/, 'provider-mode/edit': /heading "Provider profile/ }

  const links = Object.keys({ ...owners, ...sitters })
  const isListed = (declared: string) =>
    links.some((link) => new RegExp(`^${declared.replace(/:\w+/g, '[^/]+')}$`).test(link))
  expect(declaredLinks()).toContain('settings')
  expect(
    declaredLinks().filter((each) => !isListed(each)),
    'screens left out',
  ).toEqual([])

  const first = await phone(null, '/app', SMALL_PHONE)
  await inspect(first, 'Sign-in', /Create an account/)
  await first.getByRole('button', { name: 'Create an account' }).click()
  await first.getByLabel('E-mail').fill('new@example.com')
  await first.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await first.getByRole('button', { name: 'Create account' }).click()
  await first.getByLabel('Your name').fill(owner.displayName)
  await first.getByLabel('Search for your city').fill('portland')
  await inspect(first, 'Onboarding', /Portland, Oregon[^]*GeoNames/)
  await first.getByRole('button', { name: 'Portland, Oregon' }).click()
  await first.getByRole('button', { name: 'Continue' }).click()
  await inspect(first, 'First dog', /Skip for now/)

  for (const [user, signs] of [
    [owner, owners],
    [sitter, sitters],
  ] as const) {
    const page = await phone(user, '/app', SMALL_PHONE)
    await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible()
    for (const [link, sign] of Object.entries(signs)) {
      await follow(page, link)
      await inspect(page, `/${link}`, sign)
    }
  }
})
