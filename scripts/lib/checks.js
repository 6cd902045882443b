import fs from 'node:fs'
import path from 'node:path'
import { root, run } from './run.js'
import { EXPO_ENV } from './targets.js'

const TYPESCRIPT_PROJECTS = ['.', 'packages/shared', 'apps/backend', 'apps/mobile', 'apps/web']

/** Each takes the options of `run`. */
export const tests = {
  embedded: (options, flags = '') => run(`vitest run ${flags}`, options),
  postgres: (options, flags = '') =>
    run(`vitest run --project backend ${flags}`, { ...options, env: { TEST_ENGINE: 'postgres' } }),
  screens: (options, flags = '') => run(`jest ${flags}`, { ...options, cwd: 'apps/mobile' }),
  browser: (options, flags = '') => run(`playwright test ${flags}`, { ...options, cwd: 'e2e' }),
}

export async function checkTypes(options) {
  for (const project of TYPESCRIPT_PROJECTS) {
    if (fs.existsSync(path.join(root, project, 'tsconfig.json'))) {
      await run(`tsc -p ${project}`, options)
    }
  }
}

/** Catches imports that only the web accepts. Hermes's compiler has no build for Arm Linux. */
export function bundleForPhones(options) {
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : ''
  return run(
    `expo export --platform ios --platform android --max-workers 2 --output-dir .expo/phones ${bytecode}`,
    { ...options, cwd: 'apps/mobile', env: EXPO_ENV },
  )
}
