import type { Context } from '../context'
import { openDatabase } from '../db/open'
import { createLog } from '../log'
import { createContext, type ServerParts } from '../server'
import { readSettings, type Settings } from '../settings'
import { databaseSource } from './data-folder'

/** Opens the database that the settings name for as long as `use` runs. */
export async function withDatabase<Result>(
  settings: Settings,
  use: (parts: ServerParts) => Promise<Result>,
): Promise<Result> {
  const log = createLog(settings)
  const database = await openDatabase(databaseSource(settings), log)
  try {
    return await use({ settings, log, database })
  } finally {
    await database.close()
  }
}

/** For a command that calls services. Its standard output is left for its own result. */
export function withContext<Result>(use: (ctx: Context) => Promise<Result>): Promise<Result> {
  return withDatabase(readSettings({ LOG_LEVEL: 'warn', ...process.env }), async (parts) => {
    const ctx = createContext(parts)
    await ctx.bus.start()
    try {
      return await use(ctx)
    } finally {
      await ctx.bus.close()
    }
  })
}
