import type { Router } from 'express'
import { DAY, mediaRoutes, SECOND } from '@romp/shared'
import type { Context } from '../context'
import { receiveFiles } from '../middleware/multipart'
import { requireServable } from '../services/media/serving'
import { storageOf, withScratch } from '../services/media/storage'
import { storeIncoming } from '../services/media/uploads'
import { implement } from './endpoint'

export const mediaEndpoints = implement(mediaRoutes, {
  uploadMedia: (ctx, { user, request }) =>
    withScratch(ctx, async (folder) =>
      storeIncoming(ctx, user.id, await receiveFiles(request, folder)),
    ),
})

export function mountMediaFiles(router: Router, ctx: Context): void {
  router.get('/media/:name', async (request, response) => {
    await requireServable(ctx, request.path, request.query)
    await storageOf(ctx).send(request.params.name, response, {
      'Cache-Control': `private, max-age=${DAY / SECOND}, immutable`,
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
  })
}
