import fs from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { root, run } from './run.js'
import { whenChanged } from './when-changed.js'

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

const COMMON_INPUTS = ['pnpm-lock.yaml', 'packages/shared', 'scripts/lib/targets.js']
const COMPRESSIBLE = /\.(js|css|json|wasm|svg|ttf)$/

const inRoot = (...parts) => path.join(root, ...parts)
const remove = (dir) => fs.rmSync(inRoot(dir), { recursive: true, force: true })
const filesIn = (dir) =>
  fs.existsSync(inRoot(dir)) ? fs.readdirSync(inRoot(dir), { recursive: true }) : []

/** Moves a web build into the package, with a gzipped twin of each file that gains from one. */
function ship(built, output) {
  for (const name of filesIn(built).filter((each) => COMPRESSIBLE.test(each))) {
    const file = inRoot(built, name)
    if (fs.statSync(file).isFile()) fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file)))
  }
  remove(output)
  fs.mkdirSync(inRoot('dist'), { recursive: true })
  fs.renameSync(inRoot(built), inRoot(output))
}

const server = {
  title: 'Building the server',
  inputs: [...COMMON_INPUTS, 'package.json', 'apps/backend/src', 'apps/backend/migrations'],
  output: 'dist/server',
  async make() {
    const { build } = await import('esbuild')
    const { dependencies } = JSON.parse(fs.readFileSync(inRoot('package.json'), 'utf8'))
    const workers = filesIn('apps/backend/src').filter((file) => file.endsWith('.worker.ts'))
    remove('dist/server')
    await build({
      entryPoints: ['cli/main.ts', ...workers].map((file) => inRoot('apps/backend/src', file)),
      entryNames: '[name]',
      outdir: inRoot('dist/server'),
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
      sourcemap: true,
      sourcesContent: false,
    })
    remove('dist/migrations')
    fs.cpSync(inRoot('apps/backend/migrations'), inRoot('dist/migrations'), {
      recursive: true,
      filter: (file) => !file.endsWith('_snapshot.json'),
    })
  },
}

const data = {
  title: 'Trimming the bundled data',
  inputs: [...COMMON_INPUTS, 'apps/backend/data-builders'],
  output: 'dist/data',
  make() {
    const names = filesIn('apps/backend/data-builders')
      .filter((file) => file.endsWith('.ts') && !file.endsWith('.d.ts'))
      .map((file) => path.basename(file, '.ts'))
    return run(`tsx scripts/build-data.ts ${names.join(' ')}`)
  },
}

const app = {
  title: 'Building the app for the web',
  inputs: [...COMMON_INPUTS, 'apps/mobile'],
  variables: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  output: 'dist/app',
  async make() {
    const command = 'expo export --platform web --max-workers 2'
    await run(command, { cwd: 'apps/mobile', env: EXPO_ENV })
    ship('apps/mobile/dist', 'dist/app')
  },
}

const webConsole = {
  title: 'Building the console',
  inputs: [...COMMON_INPUTS, 'apps/web'],
  output: 'dist/console',
  async make() {
    await run('vite build --base /console/ --outDir dist', { cwd: 'apps/web' })
    ship('apps/web/dist', 'dist/console')
  },
}

const TARGETS = {
  server,
  data,
  app,
  ...(fs.existsSync(inRoot('apps/web/package.json')) && { console: webConsole }),
}

/** Builds the named targets, or all of them, skipping those that are up to date. */
export async function build(names = []) {
  for (const name of names.length > 0 ? names : Object.keys(TARGETS)) {
    if (!TARGETS[name]) throw new Error(`Choose from: ${Object.keys(TARGETS).join(', ')}`)
    await whenChanged(TARGETS[name])
  }
}
