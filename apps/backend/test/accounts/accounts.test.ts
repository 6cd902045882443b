import { describe, expect, it } from 'vitest'
import { CLOSE_CODE } from '@romp/shared'
import { sessions, users } from '../../src/db/schema/accounts'
import { httpClient } from '../support/client'
import { befriend, followUser, walker } from '../support/parks'
import { PASSWORD } from '../support/server'
import { TestSocket } from '../support/socket'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const signIn = (email: string, password = PASSWORD) =>
  server.call('signIn', { body: { email, password } })

describe('signing in', () => {
  it("ignores an address's case and spaces, and stores no secret as it is", async () => {
    const body = { email: ' Pat@Example.COM ', password: PASSWORD }
    const made = await server.call('signUp', { body })
    const { token, user } = await signIn('pat@example.com  ')
    expect(user).toMatchObject({ id: made.user.id, email: 'pat@example.com', homeLat: null })
    await expect(server.call('signUp', { body })).rejects.toMatchObject({ status: 409 })

    const { db } = server.ctx
    const stored = JSON.stringify([await db.select().from(users), await db.select().from(sessions)])
    expect(stored).toContain('$argon2id$')
    for (const secret of [token, PASSWORD]) expect(stored).not.toContain(secret)
  })

  it('answers a wrong password and an unknown address alike', async () => {
    const sam = await server.signUp()
    const refusal = { status: 401, message: 'The e-mail address or password is wrong' }
    await expect(signIn(sam.email, 'not it')).rejects.toMatchObject(refusal)
    await expect(signIn('nobody@example.com')).rejects.toMatchObject(refusal)
  })

  it('offers no sample accounts outside the demo', async () => {
    const { id } = await server.signUp()
    expect((await server.call('getServerInfo')).demo).toBeNull()
    const attempt = server.call('signInAsSample', { params: { id } })
    await expect(attempt).rejects.toMatchObject({ status: 404 })
  })
})

describe('ending sessions', () => {
  it("signs out one device, and closes only that device's sockets", async () => {
    const sam = await server.signUp()
    const other = await TestSocket.open(server.url, (await signIn(sam.email)).token)
    const socket = await sam.connect()
    await sam.call('signOut')

    expect(await socket.closed).toBe(CLOSE_CODE.signedOut)
    await expect(sam.call('getMe')).rejects.toMatchObject({ status: 401 })
    expect(await new TestSocket(server.url, sam.token).closed).toBe(CLOSE_CODE.signedOut)
    await other.settle()
  })

  it('signs out the other devices on a change of password', async () => {
    const sam = await server.signUp()
    const other = httpClient(server.url, (await signIn(sam.email)).token)
    const change = (currentPassword: string) =>
      sam.call('changePassword', { body: { currentPassword, password: 'a new long one' } })
    await expect(change('a guess')).rejects.toMatchObject({ status: 400 })
    await change(PASSWORD)

    await expect(other('getMe')).rejects.toMatchObject({ status: 401 })
    expect((await sam.call('getMe')).id).toBe(sam.id)
    expect((await signIn(sam.email, 'a new long one')).user.id).toBe(sam.id)
  })

  it('hides a deleted account at once, and frees its address', async () => {
    const [sam, kim] = [await walker(server), await walker(server)]
    await sam.call('deleteMe')
    await expect(kim.call('getUser', { params: sam })).rejects.toMatchObject({ status: 404 })
    await expect(kim.call('getDog', { params: sam.dog })).rejects.toMatchObject({ status: 404 })
    await expect(signIn(sam.email)).rejects.toMatchObject({ status: 401 })
    const again = await server.call('signUp', { body: { email: sam.email, password: PASSWORD } })
    expect(again.user.id).not.toBe(sam.id)
  })
})

describe('dogs and people', () => {
  it("shows others neither a person's home and address nor a dog's notes", async () => {
    const sam = await server.signUp('Sam', { homeLat: 12.3456, homeLng: 65.4321 })
    const dog = await sam.addDog('Rex', { notes: 'Takes thyroid pills' })
    const kim = await server.signUp()
    const seen = JSON.stringify([
      await kim.call('getUser', { params: sam }),
      await kim.call('getDog', { params: dog }),
      await kim.call('searchPeople', { query: { q: 'rex' } }),
    ])
    expect(seen).toContain('Rex')
    expect(seen).not.toMatch(/12\.3456|65\.4321|example\.com|thyroid/)
  })

  it('lets only its owner change a dog, and refuses a birth date in the future', async () => {
    const [sam, kim] = [await walker(server), await walker(server)]
    const change = { params: sam.dog, body: { name: 'Mine' } }
    await expect(kim.call('updateDog', change)).rejects.toMatchObject({ status: 404 })
    await expect(kim.call('deleteDog', change)).rejects.toMatchObject({ status: 404 })
    await expect(sam.addDog('Pup', { birthDate: '2031-01-01' })).rejects.toMatchObject({
      context: { fields: { birthDate: 'This date is in the future' } },
    })
    expect(await sam.call('updateDog', change)).toMatchObject({ name: 'Mine', breed: 'Beagle' })
  })

  it('makes a block work both ways, and ends the friendship', async () => {
    const [sam, kim] = [await walker(server, 'Samwise'), await walker(server, 'Kimberly')]
    await befriend(sam, kim)
    expect(await sam.call('getUser', { params: kim })).toMatchObject({
      isFriend: true,
      followerCount: 1,
    })
    await sam.call('block', { params: { userId: kim.id } })

    await expect(kim.call('getUser', { params: sam })).rejects.toMatchObject({ status: 404 })
    await expect(followUser(kim, sam)).rejects.toMatchObject({ status: 404 })
    expect((await sam.call('searchPeople', { query: { q: 'kimberly' } })).people).toEqual([])
    expect((await sam.call('listBlocked')).items).toMatchObject([{ id: kim.id }])
    expect((await kim.call('listBlocked')).items).toEqual([])

    await sam.call('unblock', { params: { userId: kim.id } })
    expect(await sam.call('getUser', { params: kim })).toMatchObject({ isFollowed: false })
  })

  it('takes a wildcard in a search as text', async () => {
    const [sam] = [await server.signUp(), await server.signUp('100% Dog Person')]
    const { people } = await sam.call('searchPeople', { query: { q: '%' } })
    expect(people.map(({ displayName }) => displayName)).toEqual(['100% Dog Person'])
  })
})
