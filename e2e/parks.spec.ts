import type { Page } from '@playwright/test'
import { befriend, walker } from '@romp/backend/test/support/parks'
import { HOME } from '@romp/backend/test/support/server'
import { HOUR, MINUTE, SECOND } from '@romp/shared'
import { expect, expectAccessible, test } from './support/fixtures'

const pathOf = (park: { id: string }) => `/app/parks/${encodeURIComponent(park.id)}`
const rows = (page: Page) => page.getByTestId('roster-row')
const status = (page: Page) => page.getByTestId('park-status')
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()

async function checkIn(page: Page, audience: string, dog: string) {
  await press(page, 'Check in')
  await page.getByRole('radio', { name: audience }).click()
  await press(page, `Check in ${dog}`)
}

test('acceptance check 4: check-in shows at the park, through the Check in button', async ({
  server,
  phone,
}) => {
  const park = await server.addPlace()
  const [sam, kim] = [await walker(server), await walker(server, 'Kim', 'Juno')]
  const [his, hers] = await Promise.all([
    phone(sam, pathOf(park), { at: HOME }),
    phone(kim, '/health'),
  ])
  await hers.clock.install({ time: Date.now() + 2 * HOUR })
  await hers.goto(pathOf(park))
  await expect(hers.getByText('No check-ins right now')).toBeVisible()

  await press(his, 'Check in')
  await press(his, 'Check in Biscuit')
  await expect(his.getByText('Choose who can see you')).toBeVisible()
  await his.getByRole('radio', { name: 'Everyone' }).click()
  await expectAccessible(his)
  await press(his, 'Check in Biscuit')

  await expect(rows(hers)).toHaveText([/Biscuit.*Beagle.*Just arrived/])
  await expect(status(hers)).toContainText(/Quiet.*Live.*1 dog/)
  await expect(his.getByRole('button', { name: '90 min left' })).toBeVisible()
  await expectAccessible(hers)

  await server.pass(85 * MINUTE)
  await expect(rows(hers)).toHaveCount(1)
  await server.pass(5 * MINUTE)
  await expect(rows(hers)).toHaveCount(0)
  await expect(his.getByRole('button', { name: 'Check in', exact: true })).toBeVisible()
})

test('a change of audience, an unfollow and a block show on an open screen', async ({
  server,
  phone,
}) => {
  const park = await server.addPlace()
  const [sam, kim] = [await walker(server), await walker(server, 'Kim', 'Juno')]
  await befriend(sam, kim)
  await sam.call('updateDog', { params: sam.dog, body: { temperament: 'needs_space' } })
  await sam.checkIn(park.id)
  const [his, hers] = await Promise.all([phone(sam, '/app/profile'), phone(kim, pathOf(park))])
  await expect(status(hers)).toContainText('1 dog, 1 needs space')

  await his.getByRole('button', { name: `At ${park.name}` }).click()
  await his.getByRole('radio', { name: 'Anonymous' }).click()
  await expect(hers.getByText('Checked in privately')).toBeVisible()
  await expect(hers.getByText(/Biscuit|needs space/i)).toHaveCount(0)

  await his.getByRole('radio', { name: 'Friends' }).click()
  await expect(rows(hers)).toHaveText([/Biscuit.*Friend/])
  await sam.call('unfollow', { params: { targetType: 'user', targetId: kim.id } })
  await expect(rows(hers)).toHaveCount(0)

  await his.getByRole('radio', { name: 'Everyone' }).click()
  await expect(rows(hers)).toHaveCount(1)
  await sam.call('block', { params: { userId: kim.id } })
  await expect(rows(hers)).toHaveCount(0)

  await his.getByRole('dialog').getByRole('button', { name: 'Leave' }).click()
  await expect(his.getByTestId('visit-bar')).toBeHidden()
  await expect(hers.getByText('No check-ins right now')).toBeVisible()
})

test('Live is true: a dead connection, twenty reconnects, and one row', async ({
  server,
  phone,
}) => {
  const park = await server.addPlace()
  const [sam, kim] = [await walker(server), await walker(server, 'Kim', 'Juno')]
  const page = await phone(kim, '/health')
  let isDead = false
  let hangUp = () => Promise.resolve()
  await page.routeWebSocket('**/ws', (near) => {
    near.connectToServer().onMessage((frame) => isDead || near.send(frame))
    hangUp = () => near.close()
  })
  await page.clock.install()
  await page.goto(pathOf(park))
  const expectState = (word: string) =>
    expect(status(page).getByText(word, { exact: true })).toBeVisible()
  await expectState('Live')

  isDead = true
  const made = await sam.checkIn(park.id)
  await page.clock.fastForward(35 * SECOND)
  await expectState('Reconnecting')
  isDead = false
  await expect(async () => {
    await page.clock.fastForward(8 * SECOND)
    await expect(status(page)).toContainText('Live', { timeout: 3 * SECOND })
  }).toPass()
  await expect(rows(page)).toHaveCount(1)

  await sam.leave(made)
  for (let count = 0; count < 20; count++) {
    const last = hangUp
    await hangUp()
    await expect
      .poll(() => page.clock.fastForward(SECOND).then(() => hangUp !== last), { intervals: [50] })
      .toBe(true)
    await expectState('Live')
  }
  await sam.checkIn(park.id)
  await expect(rows(page)).toHaveText([/Biscuit/])
  await expect(status(page)).toContainText('1 dog')
})

test('a check-in made offline waits, and goes up as "Was here" if it waits too long', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED/, /status of 409/)
  const park = await server.addPlace()
  const sam = await walker(server)
  const page = await phone(sam, pathOf(park), { at: HOME })
  const setOffline = (isOffline: boolean) => page.context().setOffline(isOffline)
  await expect(status(page)).toContainText('Live')
  await page.waitForLoadState('networkidle')

  await setOffline(true)
  await checkIn(page, 'Friends', 'Biscuit')
  await expect(page.getByRole('button', { name: 'Waiting for a signal' })).toBeVisible()
  await expect(status(page)).toContainText('Offline')
  await setOffline(false)
  await expect(rows(page)).toHaveText([/Biscuit/])

  await setOffline(true)
  await press(page, 'Leave')
  await checkIn(page, 'Everyone', 'Biscuit')
  await server.pass(11 * MINUTE)
  await setOffline(false)
  await expect(page.getByText('it went up as "Was here"')).toBeVisible()
  expect((await sam.roster(park.id)).count).toBe(0)
  await expect
    .poll(async () => (await sam.call('getFeed')).items)
    .toMatchObject([{ visitStatus: 'was_here' }])
})

test('far from the park it asks first, and each of two dogs is two taps', async ({
  server,
  phone,
}) => {
  const park = await server.addPlace()
  const sam = await server.signUp('Sam', { audience: 'everyone' })
  await Promise.all([sam.addDog('Pip'), sam.addDog('Moss')])
  const page = await phone(sam, pathOf(park), { at: { ...HOME, lat: HOME.lat + 0.03 } })
  await expect(page.getByText('2.1 mi · New York')).toBeVisible()

  await press(page, 'Check in')
  await expect(page.getByRole('button', { name: 'Check in both' })).toBeVisible()
  await press(page, 'Check in Moss')
  await expect(page.getByText(`You are 2.1 mi from ${park.name}`)).toBeVisible()
  await press(page, 'Check in anyway')
  await expect(rows(page)).toHaveText([/Moss/])
})
