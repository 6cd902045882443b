import { describe, expect, it } from 'vitest'
import { DAY, HOUR, MINUTE } from '@romp/shared'
import { befriend, walker, WORLD, type Walker } from '../support/parks'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

const titlesFor = async (who: Walker) =>
  (await who.call('listNotifications')).items.map(({ title }) => title)

describe('"tell me when it is quiet"', () => {
  it('waits out a lull, alerts once, and turns itself off', async () => {
    const park = await server.addPlace({ name: 'Mill Field' })
    const [me, sam, kim] = [await walker(server), await walker(server), await walker(server)]
    await sam.checkIn(park.id)
    const first = await kim.checkIn(park.id)
    await me.call('savePark', { params: park, body: { alertWhenQuiet: true, favourite: true } })
    const socket = await me.connect()

    await kim.leave(first)
    await server.pass(MINUTE)
    const second = await kim.checkIn(park.id)
    await server.pass(5 * MINUTE)
    expect(await titlesFor(me)).toEqual([])

    await kim.leave(second)
    await server.pass(2 * MINUTE)
    expect((await socket.next('notification')).notification).toMatchObject({ placeId: park.id })
    await kim.leave(await kim.checkIn(park.id))
    await server.pass(5 * MINUTE)
    expect(await titlesFor(me)).toEqual(['Mill Field is quiet now'])
    expect((await me.call('listSavedParks')).items).toMatchObject([
      { favourite: true, alertWhenQuiet: false },
    ])
  })
})

describe('"a friend arrived"', () => {
  async function scene() {
    const park = await server.addPlace()
    const [me, friend] = [await walker(server), await walker(server, 'Fay', 'Fig')]
    await befriend(me, friend)
    await me.call('savePark', { params: park, body: { alertOnFriend: true } })
    return { park, me, friend }
  }

  it('comes once a day for a friend, and never for a stranger', async () => {
    const { park, me, friend } = await scene()
    await (await walker(server)).checkIn(park.id)
    await friend.leave(await friend.checkIn(park.id, 'friends'))
    await friend.checkIn(park.id)
    await friend.checkIn(park.id)
    expect(await titlesFor(me)).toEqual(['Fig arrived'])

    await server.pass(DAY)
    await friend.checkIn(park.id)
    expect(await titlesFor(me)).toHaveLength(2)
  })

  it('keeps an anonymous visit secret, also when it turns anonymous later', async () => {
    const { park, me, friend } = await scene()
    await friend.leave(await friend.checkIn(park.id, 'anonymous'))
    expect(await titlesFor(me)).toEqual([])

    const made = await friend.checkIn(park.id)
    expect(await titlesFor(me)).toEqual(['Fig arrived'])
    await friend.call('changeAudience', { params: made, body: { audience: 'anonymous' } })
    expect(await titlesFor(me)).toEqual([])
  })
})

describe('"usually busy"', () => {
  it("comes from real visits, in the park's own zone, for the park and for the map", async () => {
    const sydney = await server.addPlace({ lat: -33.87, lng: 151.21 })
    const owners = await Promise.all([1, 2, 3, 4, 5].map(() => walker(server)))
    const usual = () => owners[0]!.call('getUsualWeek', { params: sydney })
    expect(await usual()).toEqual({ timeZone: 'Australia/Sydney', days: null })

    // Saturdays at 09:00 in Sydney, for five weeks.
    for (let week = 0; week < 5; week++) {
      server.clock.set(new Date(Date.parse('2027-04-30T23:00:00Z') + week * 7 * DAY))
      const visits = await Promise.all(owners.map((owner) => owner.checkIn(sydney.id)))
      server.clock.advance(HOUR)
      await Promise.all(owners.map((owner, index) => owner.leave(visits[index]!)))
    }
    await server.pass(DAY)

    const { days } = await usual()
    expect(days![6]![9]).toBe(5)
    expect(days!.flat().filter((dogs) => dogs > 0)).toHaveLength(1)
    const { items } = await owners[0]!.call('getUsualHeat', { query: { ...WORLD, weekday: 6 } })
    expect(items).toMatchObject([{ placeId: sydney.id, hours: days![6] }])
  })
})
