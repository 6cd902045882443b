import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { reportTarget, type ReportTarget } from '@romp/shared'
import { expect, it } from 'vitest'
import { reports } from '../../src/db/schema/reports'
import { chatPair, say } from '../support/chat'
import { fileStatus, uploadPhoto } from '../support/media'
import type { TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

const report = (user: TestUser, targetType: ReportTarget['targetType'], targetId: string) =>
  user.call('addReport', { body: { targetType, targetId, reason: 'Unkind' } })

it('takes one open report from each person, about what they can see and did not make', async () => {
  const { sam, kim, threadId } = await chatPair(server)
  const outsider = await server.signUp()
  const { id } = await say(kim, threadId, 'Rude')
  const first = await report(sam, 'message', id)
  expect(first).toMatchObject({ reporterId: sam.id, state: 'open' })
  expect((await report(sam, 'message', id)).id).toBe(first.id)
  await expect(report(kim, 'message', id)).rejects.toMatchObject({ code: 'invalid_input' })
  await expect(report(outsider, 'message', id)).rejects.toMatchObject({ code: 'not_found' })

  const dog = await kim.addDog()
  expect((await report(outsider, 'dog', dog.id)).targetId).toBe(dog.id)
  await kim.call('block', { params: { userId: outsider.id } })
  await expect(report(outsider, 'user', kim.id)).rejects.toMatchObject({ code: 'not_found' })
  for (const type of reportTarget.shape.targetType.options) {
    await expect(report(sam, type, randomUUID())).rejects.toMatchObject({ code: 'not_found' })
  }
})

it('keeps a reported message and its photo for an admin, though its sender deletes it', async () => {
  const { sam, kim, threadId } = await chatPair(server)
  await say(sam, threadId, 'Please stop')
  const body = { clientId: randomUUID(), body: 'No\nway', photoUrl: await uploadPhoto(server, kim) }
  const { id, photoUrl } = await kim.call('sendMessage', { params: { id: threadId }, body })
  const mine = eq(reports.id, (await report(sam, 'message', id)).id)
  expect((await kim.call('deleteMessage', { params: { id } })).photoUrl).toBeNull()
  await server.sweep()

  expect(await server.ctx.db.select().from(reports).where(mine)).toMatchObject([
    { authorId: kim.id, excerpt: 'Kim: Hello\nSam: Please stop\nKim: No way' },
  ])
  expect(await fileStatus(server, photoUrl ?? '')).toBe(200)
  await server.ctx.db.update(reports).set({ state: 'dismissed' }).where(mine)
  await server.sweep()
  expect(await fileStatus(server, photoUrl ?? '')).toBe(404)
})
