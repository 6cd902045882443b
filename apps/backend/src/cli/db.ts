import { existsSync } from 'node:fs'
import { Command } from 'commander'
import { backUp, restore } from '../db/transfer/backup-folder'
import { readSnapshot, writeSnapshot } from '../db/transfer/snapshot'
import { OperatorError } from '../runtime/operator-error'
import { readSettings, type Settings } from '../settings'
import { databaseSource, refuseDemoData } from './data-folder'
import { withDatabase } from './with-context'

function realSettings(): Settings {
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env })
  refuseDemoData(settings.DATA_DIR)
  return settings
}

/** A mistyped DATA_DIR must not yield a backup of a new, empty database. */
function existing(settings: Settings): Settings {
  const source = databaseSource(settings)
  if (source.kind === 'embedded' && !existsSync(source.dir)) {
    throw new OperatorError(`There is no database in ${source.dir}. Check DATA_DIR.`)
  }
  return settings
}

async function backUpTo(folder: string) {
  await withDatabase(existing(realSettings()), ({ database, settings }) =>
    backUp(database.pool, settings.DATA_DIR, folder),
  )
  console.log(`Backed up to ${folder}`)
}

async function restoreFrom(folder: string) {
  const rows = await withDatabase(realSettings(), ({ database, settings }) =>
    restore(database.pool, settings.DATA_DIR, folder),
  )
  console.log(`Restored ${rows} rows and the media files`)
}

async function moveToPostgres() {
  const settings = realSettings()
  if (!settings.DATABASE_URL) throw new OperatorError('Set DATABASE_URL to an empty database.')
  const rows = await withDatabase(existing({ ...settings, DATABASE_URL: undefined }), (from) =>
    withDatabase(settings, (to) =>
      writeSnapshot(to.database.pool, readSnapshot(from.database.pool)),
    ),
  )
  console.log(`Copied ${rows} rows. Run \`romp serve\` with this DATABASE_URL and DATA_DIR.`)
}

export function dbCommand(): Command {
  const db = new Command('db').description('back up, restore, or move to PostgreSQL')
  db.command('backup <dir>')
    .description('write the database and the media files to a new folder')
    .action(backUpTo)
  db.command('restore <dir>')
    .description('load a backup into an empty database of either kind')
    .action(restoreFrom)
  db.command('move')
    .description('copy the embedded database in DATA_DIR to the empty one at DATABASE_URL')
    .action(moveToPostgres)
  return db
}
