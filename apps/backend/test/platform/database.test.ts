import { sql } from 'drizzle-orm'
import { beforeAll, describe, expect, it } from 'vitest'
import { type Database, openDatabase } from '../../src/db/open'
import { errorCode } from '../../src/runtime/operator-error'
import { silentLog, testDatabase } from '../support/database'

describe('an open database', () => {
  let database: Database
  beforeAll(async () => {
    const { source, drop } = await testDatabase()
    database = await openDatabase(source, silentLog)
    await database.db.execute(sql`create table notes (id int primary key, body text)`)
    return async () => {
      await database.close()
      await drop()
    }
  })

  it('reports an SQL error and carries on', async () => {
    const insert = () => database.db.execute(sql`insert into notes values (${1}, ${'a'})`)
    await insert()
    expect(await insert().catch(errorCode)).toBe('23505')
    const { rows } = await database.db.execute(sql`select body from notes where id = ${1}`)
    expect(rows).toEqual([{ body: 'a' }])
  })

  it('keeps other queries out of a transaction that rolls back', async () => {
    const failing = database.db.transaction(async (tx) => {
      await tx.execute(sql`insert into notes values (2)`)
      await tx.execute(sql`select ${1} / 0`)
    })
    await Promise.allSettled([failing, database.db.execute(sql`insert into notes values (3)`)])
    const { rows } = await database.db.execute(sql`select id from notes where id in (2, 3)`)
    expect(rows).toEqual([{ id: 3 }])
  })

  it('does not hand an abandoned transaction to the next connection', async () => {
    const client = await database.pool.connect()
    await client.query('begin; insert into notes values (4)')
    client.release(true)
    expect((await database.pool.query('select from notes where id = 4')).rowCount).toBe(0)
  })

  it('carries values of several megabytes both ways', async () => {
    const body = 'é🐕'.repeat(500_000)
    const { rows } = await database.pool.query('select $1::text as body', [body])
    expect(rows).toEqual([{ body }])
  })
})
