// Coarse land for the web map, from Natural Earth (public domain).
import { readFile } from 'node:fs/promises'
import { geoEquirectangular } from 'd3-geo'
import { geoProject } from 'd3-geo-projection'
import { feature } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'

const toKilometre = (degrees: number) => Number(degrees.toFixed(2))

/** The projection's y runs south. It tells lakes from islands by winding, so it cannot flip y itself. */
const northUp = (_key: string, value: unknown) =>
  Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number'
    ? [toKilometre(value[0]), toKilometre(-value[1])]
    : value

export async function build(): Promise<unknown> {
  const file = new URL(import.meta.resolve('world-atlas/land-50m.json'))
  const atlas: Topology<{ land: GeometryCollection }> = JSON.parse(await readFile(file, 'utf8'))
  // Degrees in, degrees out, with shapes cut at 180°: a flat map draws an uncut one as a band around the world.
  const cutAt180 = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .precision(0)
  const land = geoProject(feature(atlas, atlas.objects.land), cutAt180)
  return JSON.parse(JSON.stringify(land, northUp))
}
