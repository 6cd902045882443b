import { execFile } from 'node:child_process'
import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

const thisFile = fileURLToPath(import.meta.url)

/** False in the bundle, where every module ends up in dist/server/. */
export const runsFromSource = thisFile.endsWith('.ts')

const root = path.resolve(path.dirname(thisFile), runsFromSource ? '../../../..' : '../..')
const backend = path.join(root, 'apps/backend')
const dist = path.join(root, 'dist')

/** Where the files that ship with the server are, in a checkout and in the installed package. */
export const shipped = {
  root,
  code: runsFromSource ? path.join(backend, 'src') : path.join(dist, 'server'),
  migrations: path.join(runsFromSource ? backend : dist, 'migrations'),
  app: path.join(dist, 'app'),
  console: path.join(dist, 'console'),
  data: path.join(dist, 'data'),
}

const modifiedAt = (file: string) =>
  stat(file).then(
    (stats) => stats.mtimeMs,
    () => 0,
  )

/**
 * The JSON that apps/backend/data-builders/NAME.ts trims out of a large development dependency.
 * The build makes it ahead of time; from source it is made on first use.
 */
export async function readShippedData(name: string): Promise<unknown> {
  const file = path.join(shipped.data, `${name}.json`)
  if (runsFromSource) {
    const builder = path.join(backend, 'data-builders', `${name}.ts`)
    if ((await modifiedAt(file)) <= (await modifiedAt(builder))) {
      const args = ['--import', 'tsx', 'scripts/build-data.ts', name]
      await promisify(execFile)(process.execPath, args, { cwd: root })
    }
  }
  return JSON.parse(await readFile(file, 'utf8'))
}
