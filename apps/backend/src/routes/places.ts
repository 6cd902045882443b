import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'
import type { Router } from 'express'
import { placeRoutes } from '@romp/shared'
import type { Context } from '../context'
import { notFound } from '../errors'
import { describeBasemap, findLayer } from '../services/places/city/basemap'
import { addPark, requirePlace } from '../services/places/places'
import { findPlaces } from '../services/places/search/search'
import { loadTowns } from '../services/places/towns'
import { implement } from './endpoint'

const pointAt = (lat?: number | null, lng?: number | null) =>
  typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined

export const placeEndpoints = implement(placeRoutes, {
  async listPlaces(ctx, { user, query }) {
    const from = pointAt(query.lat, query.lng) ?? pointAt(user.homeLat, user.homeLng)
    return { items: await findPlaces(ctx, { ...query, from }) }
  },
  getPlace: (ctx, { params }) => requirePlace(ctx, params.id),
  addPark: (ctx, { user, body: { clientId, ...park } }) => addPark(ctx, user.id, clientId, park),
  async listCities(_ctx, { query: { q = '', lat, lng, limit } }) {
    const towns = await loadTowns()
    const from = pointAt(lat, lng)
    return { items: from && !q ? towns.nearest(from, limit) : towns.search(q, limit) }
  },
  getBasemap: describeBasemap,
})

export function mountBasemapFiles(router: Router, ctx: Context): void {
  router.get('/basemap/:file', async (request, response) => {
    const layer = await findLayer(ctx, request.params.file)
    if (!layer) throw notFound('map layer')
    response
      .type('application/geo+json')
      .vary('Accept-Encoding')
      .set('Cache-Control', 'public, max-age=31536000, immutable')
    if (request.acceptsEncodings('gzip'))
      response.set('Content-Encoding', 'gzip').send(layer.gzipped)
    else response.send(await promisify(gunzip)(layer.gzipped))
  })
}
