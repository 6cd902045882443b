import { SECOND } from '@romp/shared'
import { expect, test } from './support/fixtures'

test('a silently dead connection is noticed within 35 s, and the screen is put right', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 404/)
  const [sam, kim] = await Promise.all([server.signUp('Sam'), server.signUp('Kim')])
  const page = await phone(sam, '/health')
  let dead = false
  let connections = 0
  await page.routeWebSocket('**/ws', (near) => {
    connections += 1
    near.connectToServer().onMessage((frame) => dead || near.send(frame))
  })
  await page.clock.install()
  await page.goto(`/app/people/${kim.id}`)
  await expect(page.getByText('0 followers')).toBeVisible()
  const params = { userId: sam.id }
  await kim.call('block', { params })
  await expect(page.getByText('Not available')).toBeVisible()

  const stale = page.getByRole('status').getByText('data may be stale')
  dead = true
  await kim.call('unblock', { params })
  await page.clock.fastForward(35 * SECOND)
  await expect.poll(() => connections).toBeGreaterThan(1)
  await page.clock.fastForward(10 * SECOND)
  await expect(stale).toBeVisible()

  dead = false
  await page.clock.fastForward(15 * SECOND)
  await expect(page.getByText('0 followers')).toBeVisible()
  await expect(stale).toBeHidden()
})
