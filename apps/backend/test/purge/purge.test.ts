import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { expect, it } from 'vitest'
import { DAY, HOUR } from '@romp/shared'
import { finishErasing } from '../../src/services/media/removal'
import { bookingPair, byId, ledgerOf } from '../support/bookings'
import { serverForFile } from '../support/use-server'
import { liveFullLife, MARK } from './full-life'

const server = await serverForFile()

async function names(query: string, values: unknown[] = []) {
  const { rows } = await server.database.pool.query<{ name: string }>(query, values)
  return rows.map(({ name }) => name)
}

/** Every table of every schema, pg-boss's too, in which any column holds one of these. */
async function tablesHolding(...traces: string[]) {
  const tables = await names(`select oid::regclass::text as name from pg_class where relkind = 'r'
    and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`)
  const scans = tables.map(
    (table) =>
      `select '${table}' as name where exists (select from ${table} whole where whole::text ilike any($1))`,
  )
  return names(scans.join(' union '), [traces.map((trace) => `%${trace}%`)])
}

async function mediaFiles() {
  await finishErasing(server.ctx)
  const entries = await readdir(path.join(server.ctx.settings.DATA_DIR, 'media'), {
    recursive: true,
    withFileTypes: true,
  })
  return entries.filter((entry) => entry.isFile())
}

it('leaves nothing of a person but nameless money records', async () => {
  const { person, friend, sitter, bought, sold, theirs } = await liveFullLife(server)
  const traces = [MARK, person.id, person.email, person.dog.id]
  const aboutPeople = await names(
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  )
  const used = await tablesHolding(...traces)
  expect(
    aboutPeople.filter((table) => !used.includes(table)),
    'tables that liveFullLife must also write to',
  ).toEqual([])
  expect(await mediaFiles()).not.toEqual([])

  await person.call('deleteMe')
  await server.pass(7 * DAY)

  expect(await tablesHolding(...traces)).toEqual([])
  expect(await mediaFiles()).toEqual([])
  for (const booking of [bought, sold])
    expect(await ledgerOf(server, booking)).toMatchObject({ charge: 4000 })
  expect(await friend.call('getPost', byId(theirs))).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  })
  expect(await sitter.call('getBooking', byId(bought))).toMatchObject({ amountCents: 4000 })
  expect(await sitter.call('subscribe'), 'a founder number is never given out again').toMatchObject(
    { founderNo: 2 },
  )
})

it('waits for an open dispute, but never past 30 days', async () => {
  const { owner, book } = await bookingPair(server)
  const booking = await book({ inHours: 1 })
  await server.pass(3 * HOUR)
  await owner.call('disputeBooking', { ...byId(booking), body: { reason: 'Nobody came' } })
  await owner.call('deleteMe')
  await server.pass(28 * DAY)
  expect(await tablesHolding(owner.id)).toContain('users')
  await server.pass(DAY)
  expect(await tablesHolding(owner.id)).toEqual([])
})
