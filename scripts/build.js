// npm run build [-- server|data|app|console ...]
import { install } from './lib/install.js'
import { main } from './lib/run.js'
import { build } from './lib/targets.js'

// `prepare` is there for `npm pack` and git installs, but pnpm runs it after its own install too.
const afterOwnInstall =
  process.env.npm_lifecycle_event === 'prepare' &&
  process.env.npm_config_user_agent?.startsWith('pnpm')

// npm would report success, and leave a link to a temporary clone that it then deletes.
const linksToGitClone =
  process.env._PACOTE_NO_PREPARE_ &&
  process.env.npm_config_global === 'true' &&
  process.env.npm_config_install_links !== 'true'

if (!afterOwnInstall) {
  await main(async () => {
    if (linksToGitClone) throw new Error('A global install from git needs the flag --install-links')
    await install()
    await build(process.argv.slice(2))
  })
}
