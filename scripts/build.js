// npm run build [-- server|data|app|console ...]
import { install } from './lib/install.js'
import { main } from './lib/run.js'
import { build } from './lib/targets.js'

// `prepare` is there for `npm pack` and git installs, but pnpm runs it after its own install too.
const afterOwnInstall =
  process.env.npm_lifecycle_event === 'prepare' &&
  process.env.npm_config_user_agent?.startsWith('pnpm')

if (!afterOwnInstall) {
  await main(async () => {
    await install()
    await build(process.argv.slice(2))
  })
}
