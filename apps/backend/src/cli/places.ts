import path from 'node:path'
import { Command, InvalidArgumentError, Option } from 'commander'
import { placeKind } from '@romp/shared'
import { applyImport, type ImportResult } from '../services/places/import/apply'
import type { ImportOptions } from '../services/places/import/options'
import { planImport, type Skipped } from '../services/places/import/plan'
import { withFile } from '../services/places/import/read-file'
import { withContext } from './with-context'

interface Flags extends Omit<ImportOptions, 'fileName'> {
  dryRun?: boolean
  json?: boolean
}

/** Collects a repeated `NAME=VALUE` option. */
function pairs<Value>(example: string, read: (text: string) => Value) {
  return (given: string, earlier: Record<string, Value> = {}) => {
    const [, name, value] = /^([^=]+)=(.*)$/s.exec(given) ?? []
    if (name === undefined || value === undefined)
      throw new InvalidArgumentError(`Write it like ${example}.`)
    return { ...earlier, [name.trim()]: read(value) }
  }
}

const count = (number: number) => number.toLocaleString('en-US')

/** One line that counts up on a terminal, and a line for each tenth in a log. */
function progress() {
  let tenthsShown = 0
  return (done: number, total: number) => {
    const line = `${count(done)} of ${count(total)} places`
    const tenths = Math.floor((10 * done) / total)
    if (process.stderr.isTTY) process.stderr.write(`\r${line}${done === total ? '\n' : ''}`)
    else if (tenths > tenthsShown) console.error(line)
    tenthsShown = tenths
  }
}

const describeSkipped = ({ where, name, reason }: Skipped) =>
  `Skipped ${where}${name ? ` (${name})` : ''}: ${reason}`

function summary({ added, updated, unchanged, skipped }: ImportResult, dryRun?: boolean): string {
  const same = unchanged > 0 ? ` (${count(unchanged)} with nothing new)` : ''
  const counts = `${count(added)} added, ${count(updated)} updated${same}, ${count(skipped)} skipped`
  return dryRun ? `${counts}. This was a dry run: nothing was saved.` : counts
}

async function importFile(file: string, { dryRun, json, ...options }: Flags) {
  console.error(`Reading ${file}`)
  const fileName = path.basename(file)
  const plan = await withFile(file, (bytes) => planImport(bytes, { ...options, fileName }))
  const result = await withContext((ctx) =>
    applyImport(ctx, plan, { dryRun, onProgress: progress() }),
  )
  const report = json ? console.error : console.log
  for (const line of [...plan.skipped.map(describeSkipped), ...plan.notes]) report(line)
  const { added, updated, skipped } = result
  console.log(json ? JSON.stringify({ added, updated, skipped }) : summary(result, dryRun))
}

export function placesCommand(): Command {
  const places = new Command('places').description('manage parks, vets and pet shops')
  places
    .command('import <file>')
    .description('add or update places from GeoJSON, Overpass JSON, CSV or TSV')
    .addOption(
      new Option('--kind <kind>', 'what the places are, if the file does not say').choices(
        placeKind.options,
      ),
    )
    .option(
      '--map <field=column>',
      'the column that holds a field (repeatable)',
      pairs('name=PARK', String),
    )
    .option(
      '--where <column=a,b>',
      'keep only rows with one of these values (repeatable)',
      pairs('TYPE=Dog run,Dog park', (values) => values.split(',')),
    )
    .option('--city <name>', 'the city of rows that name none')
    .option('--state <name>', 'the state of rows that name none')
    .option('--source <name>', "the publisher, which starts each id (default: the file's name)")
    .option('--encoding <name>', 'for text that is not UTF-8, such as windows-1252')
    .option('--dry-run', 'report what would change, and save nothing')
    .option('--json', 'print {added, updated, skipped} as counts')
    .action(importFile)
  return places
}
