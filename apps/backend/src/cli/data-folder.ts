import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { DatabaseSource } from '../db/open'
import { OperatorError } from '../runtime/operator-error'
import type { Settings } from '../settings'

/** Marks a demo's folder, and holds the name of its town. */
const markerIn = (dir: string) => path.join(dir, 'demo.txt')
const databaseIn = (dir: string) => path.resolve(dir, 'database')

export const databaseSource = ({ DATABASE_URL, DATA_DIR }: Settings): DatabaseSource =>
  DATABASE_URL
    ? { kind: 'postgres', url: DATABASE_URL }
    : { kind: 'embedded', dir: databaseIn(DATA_DIR) }

/** A demo has accounts that need no password, one of them an admin. */
export function refuseDemoData(dir: string): void {
  if (!existsSync(markerIn(dir))) return
  throw new OperatorError(
    `${path.resolve(dir)} holds a demo's data, with sample accounts. Set DATA_DIR to another folder.`,
  )
}

/** Marks a folder as this demo's, unless it holds real data or another town. */
export async function claimForDemo(dir: string, town: string): Promise<void> {
  const refusal = (holds: string) =>
    new OperatorError(`${path.resolve(dir)} holds ${holds}. Set DATA_DIR to another folder.`)

  if (existsSync(markerIn(dir))) {
    const marked = await readFile(markerIn(dir), 'utf8')
    if (marked !== town) throw refusal(`the demo of another town (${marked})`)
    return
  }
  if (existsSync(databaseIn(dir)) || existsSync(path.join(dir, 'media'))) {
    throw refusal("a real server's data, which a demo must not touch")
  }
  await mkdir(dir, { recursive: true, mode: 0o700 })
  await writeFile(markerIn(dir), town)
}
