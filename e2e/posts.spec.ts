import type { Page } from '@playwright/test'
import { demoClip } from '@romp/backend/demo/clip'
import { ffmpegCommand } from '@romp/backend/services/media/ffmpeg'
import { smallPhoto, uploadPhoto } from '@romp/backend/test/support/media'
import { followUser, walker } from '@romp/backend/test/support/parks'
import { addPost } from '@romp/backend/test/support/posts'
import { HOME } from '@romp/backend/test/support/server'
import { CHECK_IN_MS, MAX_PHOTO_BYTES } from '@romp/shared'
import { expect, expectAccessible, test } from './support/fixtures'

const north = (km: number) => ({ lat: HOME.lat + km / 111, lng: HOME.lng })
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })
const parkRows = (page: Page) =>
  page.getByRole('radiogroup', { name: 'Park', exact: true }).getByRole('radio')

async function pick(page: Page, control: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, control).click()
  await (await chooser).setFiles({ name: 'chosen', mimeType, buffer })
}

test('acceptance check 2: Dog auto-selection', async ({ server, phone }) => {
  await server.addPlace({ name: 'Acorn Far Run', ...north(5) })
  await server.addPlace({ name: 'Birch Run', ...north(0.6) })
  await server.addPlace({ name: 'Cedar Run', ...north(0.2) })
  const page = await phone(await walker(server))
  await button(page, 'Post a visit').click()
  await expect(page.getByRole('radio', { name: 'Biscuit' })).toBeChecked()
  await expect(parkRows(page)).toHaveText([/^Cedar Run/, /^Birch Run/, 'No park'])
  await expect(parkRows(page).first()).toBeChecked()
  await expectAccessible(page)
})

test('acceptance check 3: Park search by city', async ({ server, phone }) => {
  await server.addPlace({ name: 'Cedar Run' })
  await server.addPlace({ name: 'Church Square Run', city: 'Hoboken', state: 'NJ', ...north(6) })
  const page = await phone(await walker(server), '/app/compose')
  await page.getByLabel('Search parks').fill('hoboken')
  await expect(parkRows(page)).toHaveText([/^Church Square Run.*Hoboken/])
})

test('acceptance check 4: Check-in shows at the park, through Compose', async ({
  server,
  phone,
}) => {
  const park = await server.addPlace({ name: 'Cedar Run' })
  const watcher = await phone(await server.signUp('Ben'), `/app/parks/${park.id}`)
  await expect(watcher.getByTestId('park-status')).toContainText('No check-ins')

  const page = await phone(await walker(server), '/app/compose', { at: north(3) })
  await pick(
    page,
    'Add photo',
    'image/jpeg',
    Buffer.concat([await smallPhoto()], 1.2 * MAX_PHOTO_BYTES),
  )
  await expect(page.getByText('This photo is 12 MB. The limit is 10 MB.')).toBeVisible()
  await page.getByRole('radio', { name: 'Here now' }).click()
  await page.getByRole('radio', { name: /^Everyone/ }).click()
  await button(page, 'Post').click()
  await button(page, 'Check in anyway').click()
  await expect(page.getByTestId('post-card')).toContainText('Here now')

  const roster = watcher.getByTestId('roster-row')
  await expect(roster).toContainText('Biscuit')
  await server.pass(CHECK_IN_MS)
  await expect(watcher.getByTestId('park-status')).toContainText('No check-ins')
  await expect(roster).toHaveCount(0)
  await button(page, 'Refresh').click()
  await expect(page.getByTestId('post-card')).toContainText('Was here')
})

test('a post with a video waits through a restart, and plays with the frame that the device took', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_FAILED/)
  ffmpegCommand.replace(server.ctx, 'not-installed-ffmpeg')
  const ada = await walker(server, 'Ada')
  const page = await phone(ada, '/app/compose')
  await pick(page, 'Add video', 'video/mp4', (await demoClip()).video)
  await expect(button(page, 'Remove video 1')).toBeVisible()
  await pick(page, 'Add photo', 'image/jpeg', await smallPhoto())
  await expect(button(page, 'Remove photo 2')).toBeVisible()
  await page.getByLabel('Caption').fill('Fetch, <b>again</b>')
  await page.route('**/media', (route) => route.abort())
  await button(page, 'Post').click()
  await expect(page.getByTestId('unsent-post')).toContainText('Sending')

  await page.reload()
  await expect(page.getByTestId('unsent-post').locator('img')).toHaveJSProperty('naturalWidth', 640)
  await page.unroute('**/media')
  const card = page.getByTestId('post-card')
  await expect(card.locator('img[src*="thumb.jpg"]')).toHaveJSProperty('naturalWidth', 640, {
    timeout: 30_000,
  })
  await card.getByText('Fetch, <b>again</b>').click()
  await button(page, 'Play video, 3 seconds').click()
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0)
  await button(page, 'Next').click()
  // Most of the width, so that the page turns however slow the drag is.
  await button(page, 'Open photo').hover({ position: { x: 10, y: 70 } })
  await page.mouse.down()
  await page.mouse.move(380, 200, { steps: 20 })
  await page.mouse.up()
  await button(page, 'Next').click()
  await button(page, 'Open photo').click()
  await expect(page.getByRole('dialog', { name: 'Photo' })).toBeVisible()
})

test('a follower likes and comments offline, edits, and watches a story', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED/)
  const [ada, ben] = [await walker(server, 'Ada'), await server.signUp('Ben')]
  await followUser(ben, ada)
  const post = await addPost(ada, { dogId: ada.dog.id, media: [await uploadPhoto(server, ada)] })
  const author = await phone(ada, `/app/dogs/${ada.dog.id}`)
  await expect(button(author, 'Photo by Biscuit: A good walk')).toBeVisible()
  await pick(author, 'Add story', 'image/jpeg', await smallPhoto())
  await button(author, 'Share story').click()
  await expect(button(author, 'Biscuit’s stories, new')).toBeVisible()

  const page = await phone(ben)
  await button(page, 'Biscuit’s stories, new').click()
  await expect(page.getByAltText('Biscuit’s story')).toHaveJSProperty('naturalWidth', 64)
  await button(page, 'Pause').click()
  await expectAccessible(page)
  await button(page, 'Next story').click()
  await expect(button(page, 'Biscuit’s stories')).toBeVisible()
  await expectAccessible(page)

  await page.context().setOffline(true)
  await page.getByRole('checkbox', { name: 'Like, 0 likes' }).click()
  await expect(page.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked()
  await page.getByText('A good walk').click()
  await page.getByLabel('Add a comment').fill('Good dgo')
  await button(page, 'Send comment').click()
  await expect(page.getByTestId('comment')).toContainText('Sending when you are back online')
  await page.context().setOffline(false)
  await button(page, 'Comment options').click()
  await button(page, 'Edit comment').click()
  await page.getByLabel('Comment', { exact: true }).fill('Good dog')
  await button(page, 'Save').click()
  await expect(page.getByTestId('comment')).toHaveText(/Edited.*Good dog/)
  await expectAccessible(page)
  expect(await ada.call('getPost', { params: post })).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  })
})
