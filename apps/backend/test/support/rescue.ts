import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import type { Input, Point } from '@romp/shared'
import type { Context } from '../../src/context'
import { uploadPhoto } from './media'
import { HOME, type TestServer, type TestUser } from './server'

export async function reportBody(
  server: Pick<TestServer, 'url'> & { clock: { now(): Date } },
  poster: Pick<TestUser, 'token'>,
  at: Point = HOME,
): Promise<Input<'addLostReport'>['body']> {
  return {
    clientId: randomUUID(),
    type: 'lost',
    breed: 'Beagle',
    description: 'Red collar, shy of strangers',
    photos: [await uploadPhoto(server, poster)],
    lastSeenLat: at.lat,
    lastSeenLng: at.lng,
    lastSeenAt: server.clock.now().toISOString(),
  }
}

export async function reportDog(
  server: TestServer,
  poster: TestUser,
  at: Point = HOME,
  more: Partial<Input<'addLostReport'>['body']> = {},
) {
  return poster.call('addLostReport', {
    body: { ...(await reportBody(server, poster, at)), ...more },
  })
}

/** Adds accounts in bulk: half at the point itself, as a city's centre is, and half within 5 km. */
export async function addHomes(
  ctx: Pick<Context, 'db' | 'clock'>,
  count: number,
  { lat, lng }: Point,
) {
  await ctx.db.execute(sql`
    insert into users (home_lat, home_lng, created_at)
    select ${lat}::float8 + (n % 2) * sin(n) * 0.03, ${lng}::float8 + (n % 2) * cos(n * 7) * 0.03, ${ctx.clock.now()}
    from generate_series(1, ${count}::int) n`)
}
