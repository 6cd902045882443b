import { randomUUID } from 'node:crypto'
import { walker } from '@romp/backend/test/support/parks'
import { expect, expectAccessible, test } from './support/fixtures'

test('acceptance check 12: Premium purchase', async ({ server, phone }) => {
  const sam = await walker(server)
  await sam.checkIn((await server.addPlace({ name: 'Elm Green' })).id)
  for (let post = 1; post <= 9; post++) {
    await sam.call('addPost', { body: { clientId: randomUUID(), caption: `Walk ${post}` } })
  }
  // Tall enough for the whole feed, whose rows exist only while they are on screen.
  const page = await phone(sam, '/app', { viewport: { width: 390, height: 3000 } })
  const open = (name: string | RegExp) => page.getByRole('button', { name }).click()
  await expect(page.getByTestId('ad-card')).toHaveCount(1)

  await page.getByRole('tab', { name: /Profile/ }).click()
  await open(/^Insights/)
  await open('See Premium')
  await expect(page.getByText('1,000 founder numbers left')).toBeVisible()
  await open('Subscribe')
  await expect(page.getByRole('button', { name: 'Manage' })).toBeVisible()
  await expectAccessible(page)

  await page.goBack()
  await expect(page.getByRole('heading', { name: 'Weekly visits' })).toBeVisible()
  await expect(page.getByRole('button', { name: /Elm Green.*1 visit/ })).toBeVisible()
  await expectAccessible(page)

  await page.goBack()
  await expect(page.getByText('Charter Founder #1').filter({ visible: true })).toBeVisible()
  await page.getByRole('tab', { name: /Home/ }).click()
  await expect(page.getByText('Walk 1', { exact: true })).toBeVisible()
  await expect(page.getByTestId('ad-card')).toHaveCount(0)
})
