import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import type { ReportTarget } from '@romp/shared'
import { byId, signUpAdmin } from '../support/bookings'
import { greet, say } from '../support/chat'
import { fileStatus, uploadPhoto } from '../support/media'
import { walker } from '../support/parks'
import { addComment, addPost, addStory } from '../support/posts'
import { reportDog } from '../support/rescue'
import { HOME, PASSWORD, type TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const admin = await signUpAdmin(server)
const reporter = await server.signUp('Kim')

const GONE = { status: 404 }
const report = (targetType: ReportTarget['targetType'], { id }: { id: string }, by = reporter) =>
  by.call('addReport', { body: { targetType, targetId: id, reason: 'Unkind' } })
const resolve = (which: { id: string }, body: { remove?: boolean; suspend?: boolean }) =>
  admin.call('resolveReport', { ...byId(which), body })
const lastLogged = async () => (await admin.call('listAdminActions')).items[0]

// The log is ordered by time, and the test's clock stands still.
const later = () => server.clock.advance(1)
beforeEach(later)
const signIn = ({ email }: TestUser) =>
  server.call('signIn', { body: { email, password: PASSWORD } })

describe('reports', () => {
  it('removes each kind of content, and blanks a profile', async () => {
    const author = await server.signUp('Rude name')
    const dog = await author.addDog('Rude dog', { photoUrl: await uploadPhoto(server, author) })
    const [post, kept] = [await addPost(author), await addPost(author)]
    const threadId = await greet(author, reporter)
    const lost = await reportDog(server, author)
    const filed = [
      await report('post', post),
      await report('comment', await addComment(author, kept)),
      await report('story', await addStory(author, dog.id, await uploadPhoto(server, author))),
      await report('message', await say(author, threadId, 'Rude words')),
      await report('lost_report', lost),
      await report('dog', dog),
      await report('user', author),
    ]
    for (const each of filed) await resolve(each, { remove: true })

    const { call } = reporter
    await expect(call('getPost', byId(post))).rejects.toMatchObject(GONE)
    await expect(call('getLostReport', byId(lost))).rejects.toMatchObject(GONE)
    expect((await call('listComments', byId(kept))).items).toEqual([])
    const left = JSON.stringify([
      await call('listMessages', byId({ id: threadId })),
      await call('getUser', byId(author)),
      await call('getDog', byId(dog)),
      await call('getDogStories', byId(dog)),
    ])
    expect(left).not.toMatch(/Rude|\/media\//)
    expect(await fileStatus(server, dog.photoUrl ?? '')).toBe(404)
    expect(await lastLogged()).toMatchObject({ admin: { id: admin.id }, targetId: author.id })
  })

  it('settles every report of removed content, but dismisses one at a time', async () => {
    const post = await addPost(await server.signUp())
    const [first, second, third] = [
      await report('post', post),
      await report('post', post, await server.signUp()),
      await report('post', post, await server.signUp()),
    ]
    await resolve(first, {})
    expect(await lastLogged()).toMatchObject({ action: 'report.dismiss' })
    expect(await admin.call('countWaiting')).toMatchObject({ reports: 2 })
    await expect(resolve(first, { remove: true })).rejects.toMatchObject({ status: 409 })
    await reporter.call('getPost', byId(post))

    await resolve(second, { remove: true })
    await expect(resolve(third, {})).rejects.toMatchObject({ status: 409 })
    expect(await admin.call('countWaiting')).toMatchObject({ reports: 0 })
  })

  it('settles a report of something that its author has since deleted', async () => {
    const author = await server.signUp()
    const dog = await author.addDog()
    const [ofDog, ofAuthor] = [await report('dog', dog), await report('user', author)]
    await author.call('deleteDog', byId(dog))
    await resolve(ofDog, { remove: true })
    await author.call('deleteMe')
    await expect(resolve(ofAuthor, { suspend: true })).rejects.toMatchObject({ status: 409 })
    await resolve(ofAuthor, {})
  })

  it('suspends the author until an admin lifts it, and still shows admins every photo', async () => {
    const author = await server.signUp()
    const media = [await uploadPhoto(server, author), await uploadPhoto(server, author)]
    const post = await addPost(author, { media })
    await resolve(await report('post', post), { suspend: true })

    await expect(author.call('getMe')).rejects.toMatchObject({ status: 401 })
    await expect(signIn(author)).rejects.toMatchObject({ status: 403 })
    await expect(reporter.call('getPost', byId(post))).rejects.toMatchObject(GONE)
    const [shown] = (await admin.call('listReports', { query: { status: 'suspended' } })).items
    const statuses = shown?.files.map((url) => fileStatus(server, url)) ?? []
    expect(await Promise.all(statuses)).toEqual([200, 200])

    later()
    await admin.call('reinstateAccount', byId(author))
    expect(await lastLogged()).toMatchObject({ action: 'account.reinstate', targetName: 'Sam' })
    await signIn(author)
    await reporter.call('getPost', byId(post))
  })

  it('changes nothing when a part of the verdict is refused', async () => {
    const post = await addPost(admin)
    const filed = await report('post', post)
    await expect(resolve(filed, { remove: true, suspend: true })).rejects.toThrow('An admin cannot')
    await reporter.call('getPost', byId(post))
    await resolve(filed, {})
  })
})

describe('parks that owners added', () => {
  const addPark = (name: string, north: number) =>
    reporter.call('addPark', {
      body: { clientId: randomUUID(), name, ...HOME, lat: HOME.lat + north },
    })
  const queue = (status: 'new' | 'kept', cursor?: string) =>
    admin.call('listAddedParks', { query: { status, cursor, limit: 1 } })

  it('pages through them, and moves a kept one out of the queue', async () => {
    const parks = [await addPark('Ash', 0.1), await addPark('Birch', 0.2)]
    const first = await queue('new')
    const second = await queue('new', first.nextCursor ?? '')
    expect([...first.items, ...second.items].map(({ name }) => name).sort()).toEqual([
      'Ash',
      'Birch',
    ])

    for (const park of parks) await admin.call('keepAddedPark', byId(park))
    expect(await queue('kept')).toMatchObject({
      counts: { new: 0, kept: 2 },
      items: [{ addedBy: { displayName: 'Kim' } }],
    })
  })

  it('ends the visits at a removed park, tells its watchers, and keeps the posts', async () => {
    const park = await addPark('My garden', 0.3)
    const visitor = await walker(server)
    const visit = { placeId: park.id, dogId: visitor.dog.id, audience: 'everyone' } as const
    const post = await addPost(visitor, { ...visit, visitStatus: 'here_now' })
    expect((await queue('new')).items).toMatchObject([{ checkInCount: 1 }])
    const socket = await reporter.connect()
    socket.send({ type: 'watch', placeId: park.id })
    await socket.settle()

    await admin.call('removeAddedPark', byId(park))

    await expect.poll(() => socket.all('checkin.ended')).toHaveLength(1)
    await expect(reporter.call('getPlace', byId(park))).rejects.toMatchObject(GONE)
    expect((await visitor.call('listMyCheckIns')).items).toEqual([])
    expect(await visitor.call('getPost', byId(post))).toMatchObject({ visitStatus: null })
    expect(await lastLogged()).toMatchObject({ action: 'park.remove', detail: { name: park.name } })
    await socket.close()
  })

  it('will not remove an imported park', async () => {
    const imported = await server.addPlace()
    await expect(admin.call('removeAddedPark', byId(imported))).rejects.toMatchObject(GONE)
  })
})
