import { Command } from 'commander'
import manifest from '../../../../package.json' with { type: 'json' }
import { describeSettings } from '../settings'
import { adminCommand } from './admin'
import { dbCommand } from './db'
import { demoCommand } from './demo'
import { explain } from './explain'
import { placesCommand } from './places'
import { serveCommand } from './serve'

const program = new Command('romp')
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demoCommand())
  .addCommand(serveCommand())
  .addCommand(placesCommand())
  .addCommand(adminCommand())
  .addCommand(dbCommand())
  .addHelpText('after', `\nSettings, from the environment:\n${describeSettings()}`)

try {
  await program.parseAsync()
} catch (error) {
  console.error(explain(error))
  // A server that failed while starting may have left timers running.
  process.exit(1)
}
