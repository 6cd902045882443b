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
  const wires: { dead: boolean }[] = []
  await page.routeWebSocket('**/ws', (near) => {
    const wire = { dead: false }
    wires.push(wire)
    near.connectToServer().onMessage((frame) => {
      if (!wire.dead) near.send(frame)
    })
  })
  await page.clock.install()
  await page.goto(`/app/people/${kim.id}`)
  await expect(page.getByText('0 followers')).toBeVisible()
  const params = { userId: sam.id }
  await kim.call('block', { params })
  await expect(page.getByText('Not available')).toBeVisible()

  for (const wire of wires) wire.dead = true
  await kim.call('unblock', { params })
  await page.clock.fastForward(35 * SECOND)

  await expect.poll(() => wires.length).toBe(2)
  await expect(page.getByText('0 followers')).toBeVisible()
})
