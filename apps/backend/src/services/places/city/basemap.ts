import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import type { Area, Basemap, LayerRole } from '@romp/shared'
import { perServer, type Context } from '../../../context'
import { readShippedData } from '../../../runtime/shipped'
import { digestOf } from '../digest'
import { once } from '../once'

export interface Layer {
  role: LayerRole
  /** Changes with the content, so that a browser may keep the file for good. */
  file: string
  gzipped: Buffer
}

interface CityMap {
  layers: Layer[]
  credit: string
  area: Area | null
}

const WORLD_CREDIT = 'Natural Earth'

export async function packLayer(role: LayerRole, json: string): Promise<Layer> {
  return { role, file: `${role}-${digestOf(json)}.json`, gzipped: await promisify(gzip)(json) }
}

const worldLayer = once(async () =>
  packLayer('world', JSON.stringify(await readShippedData('world'))),
)

const shown = perServer((): { city: CityMap } => ({ city: { layers: [], credit: '', area: null } }))

export function showCityMap(ctx: Context, city: CityMap): void {
  shown(ctx).city = city
}

const layersOf = async (ctx: Context) => [await worldLayer(), ...shown(ctx).city.layers]

export async function describeBasemap(ctx: Context): Promise<Basemap> {
  const { credit, area } = shown(ctx).city
  return {
    layers: (await layersOf(ctx)).map(({ role, file }) => ({ role, url: `/basemap/${file}` })),
    credit: [credit, WORLD_CREDIT].filter(Boolean).join('; '),
    area,
  }
}

export const findLayer = async (ctx: Context, file: string) =>
  (await layersOf(ctx)).find((layer) => layer.file === file)
