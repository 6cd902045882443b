import { Command } from 'commander'
import { PRODUCT_NAME } from '@romp/shared'
import { startServer } from '../server'
import { readSettings } from '../settings'
import { refuseDemoData } from './data-folder'
import { runServer } from './run-server'

export const serveCommand = () =>
  new Command('serve')
    .description('run the server, with no sample accounts')
    .option('--city <dir>', 'a city folder, for its places and base map')
    .action(async () => {
      const settings = readSettings(process.env)
      refuseDemoData(settings.DATA_DIR)
      await runServer({ name: PRODUCT_NAME, settings, start: (parts) => startServer(parts) })
    })
