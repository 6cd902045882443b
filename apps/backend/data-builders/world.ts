// Coarse land for the web map, from Natural Earth (public domain).
import { readFile } from 'node:fs/promises'
import { geoEquirectangular } from 'd3-geo'
import { geoProject, geoQuantize } from 'd3-geo-projection'
import { feature } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'

const DECIMALS = 2

export async function build() {
  const file = new URL(import.meta.resolve('world-atlas/land-50m.json'))
  const atlas: Topology<{ land: GeometryCollection }> = JSON.parse(await readFile(file, 'utf8'))
  // Degrees in, degrees out, with shapes cut at 180°: a flat map draws an uncut one as a band around the world.
  const cutAt180 = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .reflectY(true)
    .precision(0)
  return geoQuantize(geoProject(feature(atlas, atlas.objects.land), cutAt180), DECIMALS)
}
