import { constants, createReadStream, createWriteStream, existsSync } from 'node:fs'
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import type { Pool } from 'pg'
import { errorCode, OperatorError } from '../../runtime/operator-error'
import { readSnapshot, snapshotPart, writeSnapshot, type SnapshotPart } from './snapshot'

const TABLES_FILE = 'database.jsonl.gz'

/** A running server may delete a file between our listing it and copying it. */
function unlessGone(error: unknown): [] {
  if (errorCode(error) === 'ENOENT') return []
  throw error
}

async function copyFiles(from: string, to: string): Promise<void> {
  for (const entry of await readdir(from, { withFileTypes: true }).catch(unlessGone)) {
    if (entry.name === 'scratch') continue
    const [source, target] = [path.join(from, entry.name), path.join(to, entry.name)]
    await mkdir(to, { recursive: true })
    if (entry.isDirectory()) await copyFiles(source, target)
    else await copyFile(source, target, constants.COPYFILE_FICLONE).catch(unlessGone)
  }
}

const copyMedia = (from: string, to: string) =>
  copyFiles(path.join(from, 'media'), path.join(to, 'media'))

async function* asLines(parts: AsyncIterable<SnapshotPart>) {
  for await (const part of parts) yield `${JSON.stringify(part)}\n`
}

async function* readParts(file: string): AsyncGenerator<SnapshotPart> {
  const text = createGunzip()
  // A failure destroys `text`, and so reaches the loop below.
  pipeline(createReadStream(file), text).catch(() => undefined)
  try {
    for await (const line of createInterface(text)) yield snapshotPart.parse(JSON.parse(line))
  } catch (cause) {
    throw new OperatorError(`${file} is damaged`, { cause })
  }
}

/** The folder gets its name only once it is whole. */
export async function backUp(pool: Pool, dataDir: string, folder: string): Promise<void> {
  if (existsSync(folder)) throw new OperatorError(`${folder} already exists. Name a new folder.`)
  const draft = `${path.resolve(folder)}.${process.pid}.partial`
  await mkdir(draft, { recursive: true, mode: 0o700 })
  try {
    const file = createWriteStream(path.join(draft, TABLES_FILE), { flush: true })
    await pipeline(asLines(readSnapshot(pool)), createGzip(), file)
    // Files come second, since each is stored before the row that names it.
    await copyMedia(dataDir, draft)
    await rename(draft, folder)
  } finally {
    await rm(draft, { recursive: true, force: true })
  }
}

export function restore(pool: Pool, dataDir: string, folder: string): Promise<number> {
  const file = path.join(folder, TABLES_FILE)
  if (!existsSync(file))
    throw new OperatorError(`${folder} is not a backup: it has no ${TABLES_FILE}`)
  return writeSnapshot(pool, readParts(file), () => copyMedia(folder, dataDir))
}
