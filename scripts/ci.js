// Every check, or the named ones. A failure does not stop the rest, so one run shows them all.
import { availableParallelism } from 'node:os'
import { bundleForPhones, checkTypes, tests } from './lib/checks.js'
import { install } from './lib/install.js'
import { main, run, step } from './lib/run.js'
import { build } from './lib/targets.js'

const quiet = { quiet: true }

/** These keep about one core busy each, so they run side by side, longest first. */
const SIDE_BY_SIDE = {
  phones: () => bundleForPhones(quiet),
  lint: () => run('eslint --max-warnings 0 .', quiet),
  types: () => checkTypes(quiet),
  package: () => run('node scripts/check-package.js', quiet),
  format: () => run('prettier --check .', quiet),
  unused: () => run('knip', quiet),
  docs: () => run('tsx scripts/write-api-reference.ts --check', quiet),
}

/** These fill the cores by themselves. */
const ONE_AT_A_TIME = { test: () => run('npm test'), postgres: tests.postgres }

const asked = process.argv.slice(2)
const failed = []

async function runChecks(checks, lanes) {
  const waiting = Object.entries(checks).filter(([name]) => !asked.length || asked.includes(name))
  const lane = async () => {
    for (let next; (next = waiting.shift());) {
      const [name, check] = next
      await step(name, check).catch(() => failed.push(name))
    }
  }
  await Promise.all(Array.from({ length: lanes }, lane))
}

await main(async () => {
  const known = Object.keys({ ...SIDE_BY_SIDE, ...ONE_AT_A_TIME })
  if (!asked.every((name) => known.includes(name)))
    throw new Error(`Choose from: ${known.join(', ')}`)

  await step('CI', async () => {
    await install()
    await build()
    await runChecks(SIDE_BY_SIDE, availableParallelism())
    await runChecks(ONE_AT_A_TIME, 1)
    if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`)
  })
})
