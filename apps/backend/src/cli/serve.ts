import { Command } from 'commander'
import { PRODUCT_NAME } from '@romp/shared'
import type { Context } from '../context'
import { startServer } from '../server'
import { loadCity } from '../services/places/city/load-city'
import { readSettings } from '../settings'
import { refuseDemoData } from './data-folder'
import { runServer } from './run-server'

export const serveCommand = () =>
  new Command('serve')
    .description('run the server, with no sample accounts')
    .option('--city <dir>', 'a city folder, for its places and base map')
    .action(async ({ city }: { city?: string }) => {
      const settings = readSettings(process.env)
      refuseDemoData(settings.DATA_DIR)
      const prepare = async (ctx: Context) => {
        if (city) await loadCity(ctx, city)
      }
      await runServer({
        name: PRODUCT_NAME,
        settings,
        start: (parts) => startServer({ ...parts, prepare }),
      })
    })
