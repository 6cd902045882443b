import { describe, expect, it } from 'vitest'
import { DAY, MINUTE } from '@romp/shared'
import { befriend, followUser, walker, type Walker } from '../support/parks'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

async function scene() {
  const park = await server.addPlace()
  const sam = await walker(server)
  const [friend, stranger] = [
    await walker(server, 'Fay', 'Fig'),
    await walker(server, 'Stu', 'Sox'),
  ]
  await befriend(sam, friend)
  async function watch(who: Walker) {
    const socket = await who.connect()
    socket.send({ type: 'watch', placeId: park.id })
    await socket.next('roster')
    return socket
  }
  const dogsSeenBy = async (who: Walker) =>
    (await who.roster(park.id)).items.map(({ dog }) => dog.name)
  const visitsSeenBy = (who: Walker, query = {}) =>
    who.call('listPastVisits', { params: { id: park.id }, query })
  return { park, sam, friend, stranger, watch, dogsSeenBy, visitsSeenBy }
}

describe('audiences', () => {
  it('gives those outside the count and nothing else', async () => {
    const { park, sam, friend, stranger, watch, dogsSeenBy } = await scene()
    const [inside, outside] = [await watch(friend), await watch(stranger)]
    await sam.leave(await sam.checkIn(park.id, 'friends'))

    expect(await inside.next('checkin.started')).toMatchObject({ isFriend: true })
    await outside.next('heat', ({ version }) => version === 2)
    expect(outside.frames.slice(2)).toMatchObject([[{ count: 1 }], [{ count: 0 }]])

    await sam.checkIn(park.id, 'anonymous')
    expect(await friend.roster(park.id)).toMatchObject({ count: 1, items: [] })
    expect(await dogsSeenBy(sam)).toEqual(['Biscuit'])
  })

  it('counts following a dog toward friendship, and needs both directions', async () => {
    const { park, sam, stranger, dogsSeenBy } = await scene()
    await sam.checkIn(park.id, 'friends')
    await followUser(stranger, sam)
    expect(await dogsSeenBy(stranger)).toEqual([])
    await sam.call('follow', { params: { targetType: 'dog', targetId: stranger.dog.id } })
    expect(await dogsSeenBy(stranger)).toEqual(['Biscuit'])
  })

  it('applies a change of audience to open screens and to history', async () => {
    const { park, sam, friend, stranger, watch, visitsSeenBy } = await scene()
    await sam.checkIn(park.id)
    const made = await sam.checkIn(park.id)
    const [inside, outside] = [await watch(friend), await watch(stranger)]
    await sam.call('changeAudience', { params: made, body: { audience: 'friends' } })

    expect(await outside.next('checkin.ended')).toMatchObject({ checkInId: made.id })
    expect(await inside.next('heat')).toMatchObject({ count: 1, version: 3 })
    expect(inside.all('checkin.ended')).toEqual([])
    await sam.leave(made)
    expect((await visitsSeenBy(stranger)).items).toEqual([])
    expect((await visitsSeenBy(friend)).items).toHaveLength(1)
  })

  it('sends a fresh roster on an unfollow and on a block, both ways', async () => {
    const { park, sam, friend, stranger, watch } = await scene()
    await sam.checkIn(park.id, 'friends')
    await stranger.checkIn(park.id)
    const [ofFriend, ofSam] = [await watch(friend), await watch(sam)]

    await sam.call('unfollow', { params: { targetType: 'user', targetId: friend.id } })
    expect((await ofFriend.next('roster')).items).toMatchObject([{ dog: { name: 'Sox' } }])
    await ofSam.next('roster')
    await stranger.call('block', { params: { userId: sam.id } })
    expect(await ofSam.next('roster')).toMatchObject({
      count: 2,
      items: [{ dog: { name: 'Biscuit' } }],
    })
  })

  it("shows a new temperament on open rosters, and never a dog's notes", async () => {
    const { park, sam, stranger, watch } = await scene()
    await sam.checkIn(park.id)
    const socket = await watch(stranger)
    const body = { temperament: 'needs_space', notes: 'Takes thyroid pills' } as const
    await sam.call('updateDog', { params: sam.dog, body })
    expect((await socket.next('checkin.started')).dog.temperament).toBe('needs_space')
    expect(JSON.stringify([socket.frames, await stranger.roster(park.id)])).not.toContain('thyroid')
  })
})

describe('recent visits', () => {
  it("gives friends the times, and strangers only the park's own date", async () => {
    const { park, sam, friend, stranger, visitsSeenBy } = await scene()
    server.clock.set('2027-03-03T02:30:00Z')
    const made = await sam.checkIn(park.id)
    server.clock.advance(40 * MINUTE)
    await sam.leave(made)

    expect((await visitsSeenBy(friend)).items).toMatchObject([
      { day: '2027-03-02', arrivedAt: made.startedAt, leftAt: '2027-03-03T03:10:00.000Z' },
    ])
    expect((await visitsSeenBy(stranger)).items).toMatchObject([
      { day: '2027-03-02', arrivedAt: null, leftAt: null },
    ])
  })

  it('pages by day, a dog once a day, with no time in the cursor', async () => {
    const { park, sam, friend, stranger, visitsSeenBy } = await scene()
    for (const who of [sam, friend, sam]) await who.leave(await who.checkIn(park.id))
    server.clock.advance(DAY)
    await sam.leave(await sam.checkIn(park.id))

    const first = await visitsSeenBy(stranger, { limit: 2 })
    const rest = await visitsSeenBy(stranger, { limit: 2, cursor: first.nextCursor })
    const days = [...first.items, ...rest.items].map(({ day }) => day)
    expect(days).toEqual(['2027-03-03', '2027-03-02', '2027-03-02'])
    expect(rest.nextCursor).toBeNull()
    expect(Buffer.from(first.nextCursor!, 'base64url').toString()).not.toMatch(/\d\d:\d\d/)

    server.clock.advance(14 * DAY)
    expect((await visitsSeenBy(stranger)).items).toEqual([])
  })
})
