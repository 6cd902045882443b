// The scripts that start from a fresh clone run before anything is installed, so they use only Node.
import { spawn } from 'node:child_process'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const root = fileURLToPath(new URL('../..', import.meta.url))

/** npm hands its own flags to scripts, and these would derail an install of ours. */
const NPM_FLAG = /^npm_config_(global|location|(global_|local_)?prefix|omit|dry_run|force|json)$/i

const inherited = Object.fromEntries(Object.entries(process.env).filter(([k]) => !NPM_FLAG.test(k)))

/**
 * Runs a shell command with the installed tools on its PATH. Output goes to standard error, since
 * `npm pack` keeps standard output for the archive's name. `quiet` holds it back unless the command fails.
 */
export function run(command, { cwd = '.', env = {}, quiet = false } = {}) {
  const dir = path.resolve(root, cwd)
  const bins = [dir, root].map((each) => path.join(each, 'node_modules/.bin'))
  const child = spawn(command, {
    shell: true,
    cwd: dir,
    env: { ...inherited, PATH: [...bins, process.env.PATH].join(path.delimiter), ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : ['ignore', 2, 2],
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text))
  return new Promise((resolve, reject) => {
    child.once('error', reject)
    child.once('close', (code) => {
      if (code === 0) resolve(output)
      else reject(new Error(`${output}\`${command}\` failed`))
    })
  })
}

/** Announces a piece of work, and says how long it took. */
export async function step(title, work) {
  const started = performance.now()
  const seconds = () => `${((performance.now() - started) / 1000).toFixed(1)} s`
  console.error(`… ${title}`)
  try {
    await work()
    console.error(`✓ ${title} (${seconds()})`)
  } catch (error) {
    console.error(`${error.message}\n✗ ${title} (${seconds()})`)
    throw error
  }
}

/** Runs a script's body. A failed step has already said why. */
export async function main(body) {
  const [major, minor] = process.versions.node.split('.').map(Number)
  if (major < 20 || (major === 20 && minor < 19)) {
    console.error(`Romp needs Node 20.19 or newer, and this is ${process.versions.node}.`)
    process.exit(1)
  }
  await body().catch((error) => {
    console.error(`Stopped: ${error.message.split('\n').at(-1)}`)
    process.exitCode = 1
  })
}
