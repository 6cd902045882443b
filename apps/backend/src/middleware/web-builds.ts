import { existsSync } from 'node:fs'
import path from 'node:path'
import { Router } from 'express'
import serveCompressed from 'express-static-gzip'
import { Refusal } from '../errors'
import { shipped } from '../runtime/shipped'

/** Expo and Vite name the files in these folders by their content. */
const HASHED = /^(_expo|assets)[\\/]/
/** A screen's address may hold a dot too, as a place's id does. */
const FILE = /\.(js|css|map|json|wasm|png|jpg|svg|ico|ttf|woff2?)$/

function singlePageApp(root: string): Router {
  const files = serveCompressed(root, {
    index: false,
    serveStatic: {
      index: false,
      redirect: false,
      setHeaders(response, file) {
        const forever = HASHED.test(path.relative(root, file))
        response.setHeader('Cache-Control', forever ? 'max-age=31536000, immutable' : 'no-cache')
      },
      // Expo keeps a package's images under its path, which includes `.pnpm`.
      dotfiles: 'allow',
    },
  })
  return Router()
    .use(files)
    .get('/{*screen}', (request, response, next) => {
      if (FILE.test(request.path)) return next()
      if (!existsSync(root)) throw new Refusal('not_found', 'Not built yet. Run `npm run build`.')
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root })
    })
}

/** The phone app's web build and the console. */
export const webBuilds = () =>
  Router()
    .get('/', (_request, response) => response.redirect('/app'))
    .get('/favicon.ico', (_request, response) => response.redirect('/app/favicon.ico'))
    .use('/app', singlePageApp(shipped.app))
    .use('/console', singlePageApp(shipped.console))
