import { randomUUID } from 'node:crypto'
import type { Audience } from '@romp/shared'
import type { TestServer, TestUser } from './server'

export const WORLD = { west: -180, south: -90, east: 180, north: 90 }

export type Walker = Awaited<ReturnType<typeof walker>>

/** An owner with one dog. */
export async function walker(
  server: Pick<TestServer, 'signUp'>,
  name = 'Sam',
  dogName = 'Biscuit',
) {
  const user = await server.signUp(name)
  const dog = await user.addDog(dogName)
  async function checkIn(placeId: string, audience: Audience = 'everyone') {
    const body = { clientId: randomUUID(), placeId, dogIds: [dog.id], audience }
    const [made] = (await user.call('checkIn', { body })).items
    if (!made) throw new Error('No check-in was made')
    return made
  }
  return {
    ...user,
    dog,
    checkIn,
    leave: ({ id }: { id: string }) => user.call('leave', { params: { id } }),
    roster: (id: string) => user.call('getRoster', { params: { id } }),
  }
}

export const followUser = (follower: TestUser, followed: { id: string }) =>
  follower.call('follow', { params: { targetType: 'user', targetId: followed.id } })

export async function befriend(a: TestUser, b: TestUser): Promise<void> {
  await followUser(a, b)
  await followUser(b, a)
}
