import { feature as fromTopology } from 'topojson-client'
import type { Topology } from 'topojson-specification'
import { z } from 'zod'
import type { Area, LayerRole } from '@romp/shared'
import { geometry, isOnEarth, outlineIn, positionsIn, type Geometry } from '../import/geometry'
import { FileRefused } from '../import/options'
import { parseJson } from '../import/read-json'
import { boundsOf, pinOf } from '../shapes'

const collection = z.object({
  features: z.array(
    z.object({
      geometry: geometry.nullable(),
      properties: z.object({ name: z.string().optional().catch(undefined) }).nullish(),
    }),
  ),
})

const topologyShape = z.object({
  type: z.literal('Topology'),
  objects: z.object({}),
  arcs: z.array(z.unknown()),
})
const isTopology = (json: unknown): json is Topology => topologyShape.safeParse(json).success

/** To about a metre, which halves the size of a layer. */
const rounded = (_key: string, value: unknown) =>
  typeof value === 'number' ? Math.round(value * 1e5) / 1e5 : value

const featureOf = (shape: Geometry, name?: string) => ({
  type: 'Feature',
  properties: { name },
  geometry: shape,
})

const jsonOf = (features: ReturnType<typeof featureOf>[]) =>
  JSON.stringify({ type: 'FeatureCollection', features }, rounded)

function featuresIn(json: unknown): unknown {
  if (!isTopology(json)) return json
  const features = Object.values(json.objects).flatMap((object) => {
    const converted = fromTopology(json, object)
    return 'features' in converted ? converted.features : [converted]
  })
  return { features }
}

function labelAt(shape: Geometry): Geometry {
  const outline = outlineIn(shape)
  const [first] = positionsIn(shape)
  if (outline.length === 0) return first ? { type: 'Point', coordinates: first } : shape
  const { lat, lng } = pinOf(outline)
  return { type: 'Point', coordinates: [lng, lat] }
}

/** GeoJSON or TopoJSON, as plain GeoJSON with nothing but shapes and names. */
export function readLayer(bytes: Buffer, role: LayerRole) {
  const { data } = collection.safeParse(featuresIn(parseJson(new TextDecoder().decode(bytes))))
  if (!data) throw new FileRefused('A layer must be a GeoJSON FeatureCollection or TopoJSON.')
  const features = data.features.flatMap(({ geometry: shape, properties }) => {
    if (!shape) return []
    if (role !== 'label') return [featureOf(shape, properties?.name)]
    return properties?.name ? [featureOf(labelAt(shape), properties.name)] : []
  })
  const positions = features.flatMap((feature) => positionsIn(feature.geometry))
  if (!positions.every(isOnEarth)) throw new FileRefused('The coordinates are not degrees.')
  const { west, south, east, north } = boundsOf(positions)
  const corners: typeof positions = [
    [west, south],
    [east, north],
  ]
  return { role, json: jsonOf(features), corners: positions.length > 0 ? corners : [] }
}

/** Water over the world's coarse land, which would otherwise fill the city's rivers and harbour. */
export function seaOver({ west, south, east, north }: Area): string {
  const edge = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ] satisfies [number, number][]
  return jsonOf([featureOf({ type: 'Polygon', coordinates: [edge] })])
}
