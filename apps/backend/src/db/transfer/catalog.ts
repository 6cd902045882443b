import type { ClientBase } from 'pg'

/** Every table of ours, with its name and its writable columns quoted for SQL. */
export async function listTables(client: ClientBase) {
  const { rows } = await client.query<{ name: string; columns: string }>(`
    select quote_ident(relname) as name,
      string_agg(quote_ident(attname), ', ' order by attnum) filter (where attgenerated = '') as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    where relnamespace = 'public'::regnamespace and relkind = 'r'
    group by relname order by relname`)
  return rows
}

export async function listForeignKeys(client: ClientBase) {
  const { rows } = await client.query<{ table: string; name: string; definition: string }>(`
    select conrelid::regclass::text as table, quote_ident(conname) as name,
      pg_get_constraintdef(oid) as definition
    from pg_constraint where connamespace = 'public'::regnamespace and contype = 'f'`)
  return rows
}

export async function listSequences(client: ClientBase) {
  const { rows } = await client.query<{ name: string; value: string }>(`
    select quote_ident(sequencename) as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null`)
  return rows
}

/** Equal for two databases whose tables have the same shape. */
export async function schemaVersion(client: ClientBase): Promise<string> {
  const { rows } = await client.query<{ version: string }>(`
    select md5(string_agg(hash, '' order by created_at)) as version
    from drizzle.__drizzle_migrations`)
  return rows[0]?.version ?? ''
}
