import { describe, expect, it } from 'vitest'
import { RESET_LINK_LIFE_MS } from '@romp/shared'
import { byId, signUpAdmin } from '../support/bookings'
import { PASSWORD } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const admin = await signUpAdmin(server)

const DEAD = { status: 404 }
const linkFor = async (user: { id: string }) =>
  (await admin.call('makeResetLink', byId(user))).token
const reset = (token: string, password = 'a new long password') =>
  server.call('resetPassword', { body: { token, password } })

it('finds an account by name, id or whole address, and never shows an address', async () => {
  const wanted = await server.signUp('Wilhelmina')
  await server.signUp(wanted.email.slice(0, 50))
  const find = (q: string) => admin.call('listAccounts', { query: { status: 'active', q } })
  for (const q of ['helm', wanted.id, wanted.email.toUpperCase()]) {
    const found = await find(q)
    expect(found).toMatchObject({ items: [{ id: wanted.id }], counts: { active: 1 } })
    expect(JSON.stringify(found)).not.toContain('@')
  }
  for (const q of ['@example.com', '%']) expect((await find(q)).items).toEqual([])
})

describe('a password reset link', () => {
  it('works once, even for two requests at a time, and signs every device out', async () => {
    const user = await server.signUp('Kim')
    const token = await linkFor(user)
    expect(await server.call('checkResetLink', { body: { token } })).toEqual({ displayName: 'Kim' })
    await expect(reset(token, 'short')).rejects.toMatchObject({ status: 400 })

    const tries = await Promise.allSettled([reset(token), reset(token)])

    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
    await expect(user.call('getMe')).rejects.toMatchObject({ status: 401 })
    await server.call('signIn', { body: { email: user.email, password: 'a new long password' } })
    const log = await admin.call('listAdminActions')
    expect(log.items[0]).toMatchObject({ action: 'account.reset_link', targetId: user.id })
    expect(JSON.stringify(log)).not.toContain(token)
  })

  it('dies with a newer link, a new password, a suspension or its time', async () => {
    const user = await server.signUp()
    const [older, newer] = [await linkFor(user), await linkFor(user)]
    await expect(reset(older)).rejects.toMatchObject(DEAD)

    await user.call('changePassword', { body: { currentPassword: PASSWORD, password: PASSWORD } })
    await expect(reset(newer)).rejects.toMatchObject(DEAD)

    const beforeSuspension = await linkFor(user)
    await admin.call('suspendAccount', { ...byId(user), body: { reason: 'Spam' } })
    await admin.call('reinstateAccount', byId(user))
    await expect(reset(beforeSuspension)).rejects.toMatchObject(DEAD)

    const token = await linkFor(user)
    server.clock.advance(RESET_LINK_LIFE_MS - 1)
    await server.call('checkResetLink', { body: { token } })
    server.clock.advance(1)
    await expect(reset(token)).rejects.toMatchObject(DEAD)
  })
})
