import { sql, type SQL } from 'drizzle-orm'
import type { Db } from './open'

/** Stands in a query for a value that is given when it runs. */
export type Slot<Values> = (name: keyof Values) => SQL

interface Statement<Rows> {
  execute(values: Record<string, unknown>): Promise<Rows>
}

let statementCount = 0

/**
 * A query that is built and planned once for each connection. Building and planning a short query
 * cost more than running it, so this is for those that run on every request or live event.
 */
export function prepared<Values extends Record<string, unknown>, Rows>(
  build: (db: Db, slot: Slot<Values>) => { prepare(name: string): Statement<Rows> },
) {
  const name = `romp_${++statementCount}`
  const bySession = new WeakMap<object, Statement<Rows>>()
  const slot: Slot<Values> = (key) => sql`${sql.placeholder(String(key))}`
  return ({ db }: { db: Db }, values: Values): Promise<Rows> => {
    const statement = bySession.get(db._.session) ?? build(db, slot).prepare(name)
    bySession.set(db._.session, statement)
    return statement.execute(values)
  }
}
