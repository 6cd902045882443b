import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { root, step } from './run.js'

const NOT_AN_INPUT = /^(node_modules|dist|\.expo)$|\.(test\.tsx?|tsbuildinfo)$/

function* filesOf(relative) {
  const stats = fs.statSync(path.join(root, relative), { throwIfNoEntry: false })
  if (stats?.isFile()) yield relative
  if (!stats?.isDirectory()) return
  for (const name of fs.readdirSync(path.join(root, relative)).sort()) {
    if (!NOT_AN_INPUT.test(name)) yield* filesOf(path.join(relative, name))
  }
}

function fingerprint(inputs, variables) {
  const hash = createHash('sha256').update(JSON.stringify(variables))
  for (const file of inputs.flatMap((input) => [...filesOf(input)])) {
    hash.update(file).update(fs.readFileSync(path.join(root, file)))
  }
  return hash.digest('hex')
}

/** Runs `make` unless `output` exists and was made from these same inputs. */
export async function whenChanged({ title, inputs, variables = [], output, make }) {
  const stamp = path.join(root, 'node_modules/.cache/romp', `${path.basename(output)}.stamp`)
  const current = fingerprint(inputs, variables)
  const made = fs.existsSync(path.join(root, output)) && fs.existsSync(stamp)
  if (made && fs.readFileSync(stamp, 'utf8') === current) return

  fs.rmSync(stamp, { force: true })
  await step(title, make)
  fs.mkdirSync(path.dirname(stamp), { recursive: true })
  fs.writeFileSync(stamp, current)
}
