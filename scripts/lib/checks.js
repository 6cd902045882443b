import { availableParallelism } from 'node:os'
import { run } from './run.js'
import { EXPO_ENV } from './targets.js'

const TYPESCRIPT_PROJECTS = ['packages/shared', 'apps/backend', 'apps/mobile', 'apps/web']

/** Left alone, the runners keep one core free, which halves their speed on two. */
const workers = `--maxWorkers ${Math.min(8, availableParallelism())}`

export const tests = {
  embedded: () => run(`vitest run ${workers}`),
  postgres: () =>
    run(`vitest run --project backend ${workers}`, { env: { TEST_ENGINE: 'postgres' } }),
  screens: () => run(`jest ${workers}`, { cwd: 'apps/mobile' }),
  browser: () => run('playwright test', { cwd: 'e2e' }),
}

export async function checkTypes(options) {
  for (const project of TYPESCRIPT_PROJECTS) await run(`tsc -p ${project}`, options)
}

/** Catches imports that only the web accepts. Hermes's compiler has no build for Arm Linux. */
export function bundleForPhones(options) {
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : ''
  return run(
    `expo export --platform ios --platform android --max-workers 2 --output-dir .expo/phones ${bytecode}`,
    { ...options, cwd: 'apps/mobile', env: EXPO_ENV },
  )
}
