import type { ClientBase, Pool } from 'pg'
import { z } from 'zod'
import manifest from '../../../../../package.json' with { type: 'json' }
import { OperatorError } from '../../runtime/operator-error'
import { listForeignKeys, listSequences, listTables, schemaVersion } from './catalog'

const ROWS_PER_PART = 1_000

/**
 * A database as a stream of parts that either engine can write and read. `pg_dump` would not do:
 * it cannot reach the embedded engine, whose version is also newer than most servers'.
 */
export const snapshotPart = z.discriminatedUnion('part', [
  z.object({ part: z.literal('start'), release: z.string(), schema: z.string() }),
  /** Each row is in PostgreSQL's own text form, which loses nothing. */
  z.object({ part: z.literal('rows'), table: z.string(), rows: z.array(z.string()) }),
  z.object({ part: z.literal('sequence'), name: z.string(), value: z.string() }),
  z.object({ part: z.literal('end') }),
])

export type SnapshotPart = z.output<typeof snapshotPart>

/** No time limits, and the same text for a value on every server. */
const TRANSFER_SETTINGS = `
  set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0;
  set local datestyle = iso; set local intervalstyle = postgres; set local extra_float_digits = 3`

/** Reads every table as it stood at one instant, while servers go on writing. */
export async function* readSnapshot(pool: Pool): AsyncGenerator<SnapshotPart> {
  const client = await pool.connect()
  try {
    await client.query(`begin isolation level repeatable read read only; ${TRANSFER_SETTINGS}`)
    yield { part: 'start', release: manifest.version, schema: await schemaVersion(client) }
    for (const { name } of await listTables(client)) {
      await client.query(`declare reader cursor for select (t.*)::text as row from ${name} t`)
      for (;;) {
        const { rows } = await client.query<{ row: string }>(`fetch ${ROWS_PER_PART} from reader`)
        if (rows.length === 0) break
        yield { part: 'rows', table: name, rows: rows.map(({ row }) => row) }
      }
      await client.query('close reader')
    }
    for (const sequence of await listSequences(client)) yield { part: 'sequence', ...sequence }
    yield { part: 'end' }
  } finally {
    client.release(true)
  }
}

async function refuseIfInUse(client: ClientBase) {
  const { rowCount } = await client.query('select from users union all select from places limit 1')
  if (rowCount) throw new OperatorError('The target database already has data. Use an empty one.')
}

async function load(client: ClientBase, parts: AsyncIterable<SnapshotPart>): Promise<number> {
  const columnsOf = new Map((await listTables(client)).map(({ name, columns }) => [name, columns]))
  let loaded = 0
  let isWhole = false
  for await (const each of parts) {
    isWhole = each.part === 'end'
    if (each.part === 'start' && each.schema !== (await schemaVersion(client))) {
      throw new OperatorError(
        `This backup has the tables of release ${each.release}. Restore it with that release, then upgrade.`,
      )
    }
    if (each.part === 'sequence')
      await client.query('select setval($1, $2)', [each.name, each.value])
    if (each.part !== 'rows') continue
    const columns = columnsOf.get(each.table)
    if (!columns) throw new OperatorError(`The backup names an unknown table, ${each.table}`)
    await client.query(
      `insert into ${each.table} (${columns}) overriding system value
       select ${columns} from unnest($1::text[]::public.${each.table}[])`,
      [each.rows],
    )
    loaded += each.rows.length
  }
  if (!isWhole) throw new OperatorError('The backup is cut short')
  return loaded
}

/** Fills an empty database, whole or not at all, and gives the number of rows. */
export async function writeSnapshot(
  pool: Pool,
  parts: AsyncIterable<SnapshotPart>,
  beforeCommit?: () => Promise<void>,
): Promise<number> {
  const client = await pool.connect()
  const runAll = (statements: string[]) => client.query(statements.join(';'))
  try {
    await client.query(`begin; ${TRANSFER_SETTINGS}`)
    const tables = (await listTables(client)).map(({ name }) => name)
    await client.query(`lock ${tables.join()}`)
    await refuseIfInUse(client)

    // Tables arrive in any order, so the keys between them are checked once, at the end.
    const keys = await listForeignKeys(client)
    await runAll([
      ...keys.map((key) => `alter table ${key.table} drop constraint ${key.name}`),
      ...tables.map((table) => `alter table ${table} disable trigger user`),
      `truncate ${tables.join()}`,
    ])
    const loaded = await load(client, parts)
    await runAll([
      ...keys.map((key) => `alter table ${key.table} add constraint ${key.name} ${key.definition}`),
      ...tables.map((table) => `alter table ${table} enable trigger user`),
      `analyze ${tables.join()}`,
    ])
    await beforeCommit?.()
    await client.query('commit')
    return loaded
  } finally {
    client.release(true)
  }
}
