import {
  areaHolds,
  cellKey,
  cellOf,
  trendOf,
  type Area,
  type Cluster,
  type Heat,
  type Pin,
} from '@romp/shared'
import type { Spot } from './heat/glows'
import type { Basis, Reading } from './reading'

export interface CountSource {
  basis: Basis
  /** By place id. */
  parks: ReadonlyMap<string, Spot & Pick<Heat, 'earlier'>>
  /** The area that is watched. Elsewhere, a count is left over from an earlier view. */
  area: Area
  /** Whether a park in the area that `parks` lacks has no dogs. */
  complete: boolean
  /** Whether the map shows only some parks, which `parks` cannot tell apart. */
  filtered: boolean
}

export function readingOf(source: CountSource, park: Pick<Pin, 'id' | 'lat' | 'lng'>): Reading {
  const { basis, parks, area, complete } = source
  const known = parks.get(park.id)
  if (basis === 'usual') return { basis, count: known?.count ?? null }
  if (basis === 'stale') return { basis, count: known?.count || null }
  if (!areaHolds(area, park)) return { basis, count: null }
  if (!known) return { basis, count: complete ? 0 : null }
  return { basis, count: known.count, trend: trendOf(known.count, known.earlier ?? known.count) }
}

/** A cluster's dogs are added up from the parks' own counts, so that they move with every push. */
export function clusterCounter(source: CountSource, level: number): (cluster: Cluster) => number {
  if (source.filtered || !source.complete) {
    return (cluster) => (source.basis === 'usual' ? 0 : cluster.dogs)
  }
  let totals: Map<string, number> | undefined
  function addUp() {
    const sums = new Map<string, number>()
    for (const park of source.parks.values()) {
      if (park.count === 0 || !areaHolds(source.area, park)) continue
      const key = cellKey(cellOf(park, level))
      sums.set(key, (sums.get(key) ?? 0) + park.count)
    }
    return sums
  }
  return (cluster) => (totals ??= addUp()).get(cellKey(cluster)) ?? 0
}
