import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { eq } from 'drizzle-orm'
import { describe, expect, it, vi } from 'vitest'
import { DAY, HOUR, thumbUrlOf } from '@romp/shared'
import { transact } from '../../src/context'
import { users } from '../../src/db/schema/accounts'
import { attachPhotos, replacePhotos } from '../../src/services/media/attachments'
import { uploadIdOf } from '../../src/services/media/names'
import { finishErasing, releaseMedia } from '../../src/services/media/removal'
import { signedUrl } from '../../src/services/media/signing'
import { storageOf } from '../../src/services/media/storage'
import { UNATTACHED_LIFE_MS } from '../../src/services/media/uploads'
import { fileStatus, uploadPhoto } from '../support/media'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')]

const unsigned = (url: string) => url.replace(/\?.*/, '')
const statusOf = (url: string) => fileStatus(server, url)

async function filesOf(url: string) {
  await finishErasing(server.ctx)
  const folder = path.join(server.ctx.settings.DATA_DIR, 'media')
  const names = await readdir(folder, { recursive: true })
  return names.filter((name) => name.includes(uploadIdOf(url) ?? '')).length
}

describe('an upload', () => {
  it('opens only by its signature until it is attached', async () => {
    const url = await uploadPhoto(server, ada)
    const other = await uploadPhoto(server, ben)
    expect(await statusOf(url)).toBe(200)
    expect(await statusOf(thumbUrlOf(url))).toBe(200)
    expect(await statusOf(unsigned(url))).toBe(404)
    expect(await statusOf(other.replace(unsigned(other), unsigned(url)))).toBe(404)

    const dog = await ada.addDog('Biscuit', { photoUrl: url })
    expect(dog.photoUrl).toBe(unsigned(url))
    expect(await statusOf(unsigned(url))).toBe(200)
  })

  it('cannot be attached by another person, or twice', async () => {
    const photoUrl = await uploadPhoto(server, ada)
    await expect(ben.addDog('Rex', { photoUrl })).rejects.toMatchObject({ status: 404 })
    await ada.addDog('Pip', { photoUrl })
    await expect(ada.addDog('Twin', { photoUrl })).rejects.toMatchObject({ status: 404 })
    await expect(ada.addDog('Web', { photoUrl: 'https://example.com/a.jpg' })).rejects.toThrow(
      'could not be found',
    )
  })

  it('needs a fresh signature once it is private, which survives a restart', async () => {
    const [url = ''] = await attachPhotos(
      server.ctx,
      ada.id,
      [await uploadPhoto(server, ada)],
      'private',
    )
    const signed = signedUrl(server.ctx, url)
    await server.restart()
    expect([await statusOf(url), await statusOf(signed)]).toEqual([404, 200])
    server.clock.advance(12 * HOUR)
    expect(await statusOf(signed)).toBe(404)
    expect(await statusOf(signed.replace(/expires=\d/, 'expires=9'))).toBe(404)
    expect(await statusOf(signedUrl(server.ctx, url))).toBe(200)
  })

  it('is deleted a week on unless it was attached', async () => {
    const [dropped, kept] = [await uploadPhoto(server, ada), await uploadPhoto(server, ada)]
    await server.pass(UNATTACHED_LIFE_MS - 1)
    await attachPhotos(server.ctx, ada.id, [kept], 'public')
    expect(await filesOf(dropped)).toBe(2)
    await server.pass(DAY)
    expect([await filesOf(dropped), await filesOf(kept)]).toEqual([0, 2])
  })
})

describe('releasing', () => {
  const attached = async (owner = ada) =>
    (await attachPhotos(server.ctx, owner.id, [await uploadPhoto(server, owner)], 'public')).join()

  it('deletes the photos that a list no longer names, and keeps its order', async () => {
    const [first, second, fresh] = [
      await attached(),
      await attached(),
      await uploadPhoto(server, ada),
    ]
    const change = { current: [first, second], next: [fresh, second], access: 'public' as const }
    expect(await replacePhotos(server.ctx, ada.id, change)).toEqual([unsigned(fresh), second])
    expect([await filesOf(first), await filesOf(second)]).toEqual([0, 2])
  })

  it('deletes nothing when the transaction fails', async () => {
    const url = await attached()
    const failing = transact(server.ctx, async (ctx) => {
      await releaseMedia(ctx, [url])
      throw new Error('changed our mind')
    })
    await expect(failing).rejects.toThrow('changed our mind')
    await server.sweep()
    expect(await statusOf(url)).toBe(200)
  })

  it('hides a file at once, and the sweep finishes a deletion that failed', async () => {
    const url = await attached()
    const remove = vi.spyOn(storageOf(server.ctx), 'remove').mockRejectedValue(new Error('no disk'))
    await releaseMedia(server.ctx, [url])
    expect([await filesOf(url), await statusOf(signedUrl(server.ctx, url))]).toEqual([2, 404])
    remove.mockRestore()
    await server.sweep()
    expect(await filesOf(url)).toBe(0)
  })

  it('deletes the files of an account whose row is gone', async () => {
    const leaver = await server.signUp('Cy')
    const url = await attached(leaver)
    await server.ctx.db.delete(users).where(eq(users.id, leaver.id))
    await server.sweep()
    expect(await filesOf(url)).toBe(0)
  })
})
