import fs from 'node:fs'
import path from 'node:path'
import { root, run } from './run.js'
import { whenChanged } from './when-changed.js'

const PNPM = 'npx --yes pnpm@10.34.11'
const modules = path.join(root, 'node_modules')

export const install = () =>
  whenChanged({
    title: 'Installing dependencies',
    inputs: ['pnpm-lock.yaml', 'pnpm-workspace.yaml'],
    output: 'node_modules/.pnpm',
    async make() {
      // `npm install`, which npm also runs on a git dependency, lays the folder out in its own way.
      const laidOutByNpm = fs.existsSync(path.join(modules, '.package-lock.json'))
      if (laidOutByNpm) fs.rmSync(modules, { recursive: true })
      const flags = '--frozen-lockfile --prefer-offline --config.confirm-modules-purge=false'
      await run(`${PNPM} install ${flags}`, { env: { NODE_ENV: 'development' } })
    },
  })
