import type { Page } from '@playwright/test'
import { chatPair, greet, ping, say } from '@romp/backend/test/support/chat'
import { smallPhoto } from '@romp/backend/test/support/media'
import { PASSWORD } from '@romp/backend/test/support/server'
import { HOUR, MESSAGES_PAGE_SIZE, MINUTE, SECOND } from '@romp/shared'
import { expect, expectAccessible, test } from './support/fixtures'

const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' })
const bubbles = (page: Page) => page.getByTestId(/^bubble-/)
const title = (page: Page) => page.getByTestId('chat-title')

async function send(page: Page, body: string) {
  await composer(page).fill(body)
  await page.getByRole('button', { name: 'Send', exact: true }).click()
}

async function sendPhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Send a photo' }).click()
  await (await chooser).setFiles({ name: 'dog.jpg', mimeType: 'image/jpeg', buffer })
}

/** Lets a test stop what the page's socket hears, or all of its traffic. */
async function tapSocket(page: Page) {
  const line = { hears: true, speaks: true }
  await page.routeWebSocket('**/ws', (near) => {
    const far = near.connectToServer()
    far.onMessage((frame) => line.hears && near.send(frame))
    near.onMessage((frame) => line.speaks && far.send(frame))
  })
  return line
}

test('acceptance check 5: Oversized photo', async ({ server, phone }) => {
  const { sam, kim, threadId } = await chatPair(server)
  const page = await phone(sam, `/app/chat/${threadId}`)
  const uploads: string[] = []
  page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request.url()))
  await sendPhoto(page, Buffer.concat([await smallPhoto()], 12 * 1024 * 1024))
  await expect(page.getByText('This photo is 12 MB. The limit is 10 MB.')).toBeVisible()
  expect(uploads).toEqual([])
  expect((await kim.call('listMessages', { params: { id: threadId } })).items).toHaveLength(1)
})

test('acceptance check 6: Chat upload timeout', async ({ server, phone }) => {
  const { sam, kim, threadId } = await chatPair(server)
  const [page, kimPage] = await Promise.all([
    phone(sam, '/health'),
    phone(kim, `/app/chat/${threadId}`),
  ])
  await page.clock.install()
  await page.route('**/media', () => undefined, { times: 1 })
  await page.goto(`/app/chat/${threadId}`)
  await expect(title(page)).toContainText('Active now')
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000))
  const stalled = page.waitForRequest('**/media')
  await sendPhoto(page, await smallPhoto())
  await stalled

  const retry = page.getByRole('button', { name: 'Retry' })
  await page.clock.runFor(29 * SECOND)
  await expect(page.getByText('Sending photo…')).toBeVisible()
  await expect(retry).toBeHidden()
  await page.clock.runFor(SECOND)
  await page.clock.resume()
  await expect(page.getByText('Not sent')).toBeVisible({ timeout: 5 * SECOND })
  await retry.click()

  await kimPage.getByRole('img', { name: 'Photo' }).click()
  await expect(kimPage.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible()
  await expect(page.getByText('Sending photo…')).toBeHidden()
  await expect(bubbles(page)).toHaveCount(2)
})

test('acceptance check 7: Contact-details warning', async ({ server, phone }) => {
  const { sam, kim, threadId } = await chatPair(server)
  const path = `/app/chat/${threadId}`
  const [page, kimPage] = await Promise.all([phone(sam, path), phone(kim, path)])
  const warning = (on: Page) => on.getByText(/keeps you protected.*partner shelters/)
  await expect(title(kimPage)).toContainText('Active now')
  await composer(page).fill('Are you')
  await expect(title(kimPage)).toContainText('Typing…')
  await send(page, 'Free on 2027-03-14, 10:30-11:45?')
  await expect(bubbles(kimPage)).toHaveCount(2)
  await expect(title(kimPage)).toContainText('Active now')
  await expect(warning(page)).toBeHidden()

  await composer(page).fill('Call me on 555-0100')
  await composer(page).press('Enter')
  const incoming = bubbles(kimPage).filter({ hasText: 'Call me on 555-0100' })
  await expect(incoming).toHaveCSS('background-color', 'rgb(229, 229, 229)')
  for (const each of [page, kimPage]) await expect(warning(each)).toBeVisible()
  await expectAccessible(kimPage)

  await page.getByText('Call me on 555-0100').click()
  await page.getByRole('button', { name: 'Edit' }).click()
  await page.getByRole('textbox', { name: 'Your message' }).fill('Write to me here')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(warning(kimPage)).toBeHidden()
  await kimPage.getByText('Write to me here').click()
  await kimPage.getByRole('button', { name: 'Report' }).click()
  await kimPage.getByRole('textbox', { name: 'What is wrong?' }).fill('Spam')
  await kimPage.getByRole('button', { name: 'Send report' }).click()
  await expect(kimPage.getByText('An admin will look at this')).toBeVisible()

  await page.getByRole('button', { name: 'About Kim' }).click()
  await expect(page).toHaveURL(new RegExp(`/people/${kim.id}`))
})

test('acceptance check 11: Presence timing', async ({ server, phone }) => {
  const { sam, kim } = await chatPair(server)
  await ping(await kim.connect())
  await server.pass(30 * MINUTE)
  const page = await phone(sam, '/health')
  // This phone's own clock is about two hours slow.
  await page.clock.install({ time: Date.now() - 2 * HOUR })
  await page.goto('/app/inbox')
  await page.getByRole('button', { name: /^Active 30m ago Kim.* 1 unread$/ }).click()
  await expect(title(page).getByRole('img', { name: 'Active 30m ago' })).toHaveCSS(
    'background-color',
    'rgb(201, 130, 8)',
  )
  await page.goBack()
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible()

  await test.step('a start from the cache, before the server has answered', async () => {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('presence')
    await page.route('**/threads?*', () => undefined)
    await page.reload()
    await expect(page.getByTestId('dot-recent')).toBeVisible()
    await page.unrouteAll()
    await page.reload()
  })

  await phone(kim, '/app/inbox')
  const face = page.getByRole('button', { name: 'Active now Kim', exact: true })
  await expect(face).toBeVisible()
  await expect(page.getByTestId('dot-active')).toHaveCount(2)
  await expectAccessible(page)

  await kim.call('updateMe', { body: { hideActivity: true } })
  await expect(page.getByTestId(/^dot-/)).toHaveCount(0)
  await expect(face).toBeHidden()

  const ada = await server.signUp('Ada')
  await ping(await ada.connect())
  await greet(ada, sam)
  await expect(page.getByRole('button', { name: /^Active now Ada.* 1 unread$/ })).toBeVisible()
  await ada.call('block', { params: { userId: sam.id } })
  await expect(page.getByTestId('thread')).toHaveCount(1)
  await expect(page.getByTestId(/^dot-/)).toHaveCount(0)
})

test('on a bad signal no message is lost, doubled or out of order', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/)
  const { sam, kim, threadId } = await chatPair(server)
  const page = await phone(sam, '/health')
  const line = await tapSocket(page)
  await page.goto(`/app/chat/${threadId}`)
  const said = ['Hello']
  const stored = async () => {
    const { items } = await kim.call('listMessages', { params: { id: threadId } })
    return items.map(({ body }) => body).reverse()
  }
  async function expectOnceEach(...more: string[]) {
    said.push(...more)
    await expect(bubbles(page)).toHaveText(said.toReversed())
    await expect(page.getByText('Sending…')).toHaveCount(0)
    expect(await stored()).toEqual(said)
  }
  await expectOnceEach()

  await test.step('three missed while away, and a fourth during the catch-up', async () => {
    await page.context().setOffline(true)
    await expect(page.getByRole('status').getByText('data may be stale')).toBeVisible()
    for (const body of ['One', 'Two', 'Three']) await say(kim, threadId, body)
    let fourth: Promise<unknown> | undefined
    await page.route('**/messages*', async (route) => {
      const response = await route.fetch()
      await (fourth ??= say(kim, threadId, 'Four'))
      await route.fulfill({ response })
    })
    await page.context().setOffline(false)
    await expectOnceEach('One', 'Two', 'Three', 'Four')
    await page.unrouteAll({ behavior: 'ignoreErrors' })
  })

  await test.step('the app is killed with one send unanswered and one waiting', async () => {
    line.hears = false
    await page.route('**/messages', (route) => route.abort())
    await send(page, 'Stored')
    await expect.poll(stored).toContain('Stored')
    line.speaks = false
    await send(page, 'Waiting')
    await expect(page.getByText('Sending…')).toHaveCount(2)
    await page.goto('/health')
    await page.unrouteAll()
    Object.assign(line, { hears: true, speaks: true })
    await page.goto(`/app/chat/${threadId}`)
    await expectOnceEach('Stored', 'Waiting')
  })
})

test('nothing of an account that signs out with writes waiting is shown, kept or sent', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED/)
  const [{ sam, kim, threadId }, ada] = await Promise.all([chatPair(server), server.signUp('Ada')])
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click()
  const saved = () => page.evaluate(() => JSON.stringify(localStorage))
  const page = await phone(sam, `/app/chat/${threadId}`)
  await expect(bubbles(page)).toHaveCount(1)
  await page.context().setOffline(true)
  await send(page, 'A secret')
  await expect(page.getByText('Sending…')).toBeVisible()
  await expect.poll(saved).toContain('A secret')

  await press('Back')
  await page.getByRole('tab', { name: 'Inbox' }).click()
  await expect(page.getByText('Sending: A secret')).toBeVisible()
  await page.getByRole('tab', { name: 'Profile' }).click()
  await press('Settings')
  await press('Sign out')
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await page.getByLabel('E-mail').fill(ada.email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await page.context().setOffline(false)
  await press('Sign in')

  await page.getByRole('tab', { name: 'Inbox' }).click()
  await expect(page.getByText('No messages yet')).toBeVisible()
  expect(await saved()).not.toMatch(new RegExp(`A secret|${sam.id}|${kim.id}`))
  expect((await kim.call('listMessages', { params: { id: threadId } })).items).toHaveLength(1)
})

test('history comes in pages, a message can be deleted, and its reader blocked', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 404/)
  const { sam, threadId } = await chatPair(server)
  for (let count = 1; count <= MESSAGES_PAGE_SIZE; count++)
    await say(sam, threadId, `Note ${count}`)
  const page = await phone(sam, `/app/chat/${threadId}`)
  const choose = async (name: string, confirmation: string) => {
    await page.getByRole('button', { name }).click()
    await page
      .getByRole('dialog', { name: /\?$/ })
      .getByRole('button', { name: confirmation })
      .click()
  }
  await bubbles(page).first().click()
  await choose('Delete', 'Delete')
  await expect(page.getByText('Message deleted').last()).toBeVisible()

  await bubbles(page).first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, -5000)
    await expect(page.getByTestId('bubble-theirs')).toBeInViewport({ timeout: SECOND / 4 })
  }).toPass()

  await page.getByRole('button', { name: 'More' }).click()
  await choose('Block Kim', 'Block')
  await page.getByRole('tab', { name: 'Inbox' }).click()
  await expect(page.getByText('No messages yet')).toBeVisible()
})
