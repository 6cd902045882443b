import path from 'node:path'
import { eq } from 'drizzle-orm'
import { metresBetween, type Point } from '@romp/shared'
import type { Context } from '../../../context'
import { loadedCities } from '../../../db/schema/places'
import { digestOf } from '../digest'
import { applyImport } from '../import/apply'
import { FileRefused } from '../import/options'
import { planImport, type Draft } from '../import/plan'
import { withFile } from '../import/read-file'
import { boundsOf } from '../shapes'
import { packLayer, showCityMap } from './basemap'
import { readCityFile, type CityFile } from './city-file'
import { readLayer, seaOver } from './layers'

interface LoadedCity {
  name: string
  centre: Point
  photosDir?: string
}

async function readCityMap(dir: string, { basemap, credit }: CityFile) {
  const read = await Promise.all(
    basemap.map(({ file, role }) =>
      withFile(path.join(dir, file), (bytes) => readLayer(bytes, role)),
    ),
  )
  const areaOf = (layers: typeof read) => {
    const corners = layers.flatMap((layer) => layer.corners)
    return corners.length > 0 ? boundsOf(corners) : null
  }
  const ground = areaOf(read.filter(({ role }) => role === 'backdrop' || role === 'land'))
  const layers = await Promise.all([
    ...(ground ? [packLayer('water', seaOver(ground))] : []),
    ...read.map(({ role, json }) => packLayer(role, json)),
  ])
  return { layers, credit, area: areaOf(read) }
}

const median = (values: number[]) =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0

/** The park nearest to the middle of them all, since the middle itself may be in a river. */
function centreOf(places: Draft[]): Point {
  const parks = places.filter(({ kind }) => kind === 'park')
  const spots = parks.length > 0 ? parks : places
  const middle = {
    lat: median(spots.map(({ lat }) => lat)),
    lng: median(spots.map(({ lng }) => lng)),
  }
  const { lat, lng } = spots.reduce((best, spot) =>
    metresBetween(middle, spot) < metresBetween(middle, best) ? spot : best,
  )
  return { lat, lng }
}

/** Checks every file before it writes any, and does nothing if they are as they were last time. */
async function importPlaces(ctx: Context, dir: string, { city, state, places }: CityFile) {
  if (places.length === 0) throw new FileRefused(`${dir}: city.json lists no place files.`)
  const contents = await Promise.all(
    places.map(({ file }) => withFile(path.join(dir, file), digestOf)),
  )
  const digest = digestOf(JSON.stringify({ city, state, places }), ...contents)
  const [loaded] = await ctx.db.select().from(loadedCities).where(eq(loadedCities.digest, digest))
  if (loaded) return { lat: loaded.lat, lng: loaded.lng }

  const plans = await Promise.all(
    places.map(({ file, ...options }) =>
      withFile(path.join(dir, file), (bytes) => ({
        file,
        plan: planImport(bytes, { ...options, city, state, fileName: path.basename(file) }),
      })),
    ),
  )
  for (const { file, plan } of plans) {
    ctx.log.info({ file, ...(await applyImport(ctx, plan)) }, 'imported places')
  }
  const centre = centreOf(plans.flatMap(({ plan }) => plan.places))
  await ctx.db.delete(loadedCities)
  await ctx.db
    .insert(loadedCities)
    .values({ digest, ...centre })
    .onConflictDoNothing()
  return centre
}

/** Imports a city folder's places and serves its base map. */
export async function loadCity(ctx: Context, dir: string): Promise<LoadedCity> {
  const described = await readCityFile(dir)
  const cityMap = await readCityMap(dir, described)
  const centre = await importPlaces(ctx, dir, described)
  showCityMap(ctx, cityMap)
  return {
    name: described.city,
    centre: described.centre ?? centre,
    photosDir: described.photos && path.resolve(dir, described.photos),
  }
}
