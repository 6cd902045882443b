import { spawn } from 'node:child_process'
import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { shipped } from '../../src/runtime/shipped'

type Variables = Record<string, string | undefined>

const FROM_SOURCE = ['--import', 'tsx', path.join(shipped.code, 'cli/main.ts')]

export const temporaryFolder = () => mkdtemp(path.join(tmpdir(), 'romp-test-'))

/** The `romp` command in a process of its own, which ends at the latest with this one. */
function spawnRomp(args: string[], variables: Variables, nodeFlags: string[] = []) {
  const child = spawn(process.execPath, [...nodeFlags, ...FROM_SOURCE, ...args], {
    cwd: shipped.root,
    env: { ...process.env, DATABASE_URL: '', HOST: '127.0.0.1', PORT: '0', ...variables },
  })
  const output = { stdout: '', stderr: '' }
  child.stdout.on('data', (text: Buffer) => (output.stdout += text.toString()))
  child.stderr.on('data', (text: Buffer) => (output.stderr += text.toString()))
  const kill = () => child.kill('SIGKILL')
  process.once('exit', kill)
  const ended = new Promise<{ code: number | null } & typeof output>((resolve) =>
    child.once('close', (code) => {
      process.off('exit', kill)
      resolve({ code, ...output })
    }),
  )
  return { child, output, ended }
}

/** Runs a command to its end. */
export const runRomp = (args: string[], variables: Variables) => spawnRomp(args, variables).ended

export type RompProcess = Awaited<ReturnType<typeof launchRomp>>

/** Starts `romp serve` or `romp demo` on a free loopback port, and waits for its address. */
export async function launchRomp(args: string[], variables: Variables, nodeFlags?: string[]) {
  const { child, output, ended } = spawnRomp(args, variables, nodeFlags)
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /running at (\S+)\n/.exec(output.stdout)?.[1]
      if (!address) return
      child.stdout.off('data', findAddress)
      resolve(address)
    })
    void ended.then(({ stderr }) => reject(new Error(`romp ${args.join(' ')} ended: ${stderr}`)))
  })
  return {
    url,
    pid: child.pid,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return ended
    },
  }
}
