import { toPoint, toWorld, type Pin } from '@romp/shared'
import { sum } from 'd3'
import { useMemo } from 'react'
import { useRoute } from '@/hooks/api'
import { useHeatStore } from '@/store/heat'
import { clusterCounter, readingOf } from '../counts'
import type { Reading } from '../reading'
import type { MapModel } from '../use-map-model'
import { inView } from '../view'
import { listPlaces, type Order } from './listing'

/** Among clusters, the list holds this many from around the map's middle, beside the busiest. */
const SAMPLE = 50

const NO_READING: Reading = { basis: 'live', count: null }

export type Listing = ReturnType<typeof useListing>

/** The places in view as rows, with their totals. */
export function useListing(map: MapModel, order: Order) {
  const { places, view, from, counts, filter } = map
  useHeatStore((heat) => heat.revision)
  const clustered = !!places?.clusters.length
  const central = useRoute(
    'listPlaces',
    { query: { ...filter, ...toPoint(view), limit: SAMPLE } },
    { enabled: clustered, keepPrevious: true },
  ).data?.items

  const [pins, clusters] = useMemo(() => {
    const extra = clustered ? (central?.filter((pin) => pin.kind === filter.kind) ?? []) : []
    const byId = new Map<string, Pin>(
      [...extra, ...(places?.pins ?? [])].map((pin) => [pin.id, pin]),
    )
    return [
      [...byId.values()].filter((pin) => from !== 'area' || inView(view, toWorld(pin))),
      places?.clusters.filter((cluster) => inView(view, toWorld(cluster))) ?? [],
    ] as const
  }, [places, clustered, central, filter.kind, from, view])

  const rows = listPlaces(pins, map.whereabouts.point, order, (pin) =>
    counts ? readingOf(counts, pin) : NO_READING,
  )
  const dogs = clustered
    ? counts && sum(clusters, clusterCounter(counts, places.level))
    : sum(rows, (row) => row.reading.count)
  return {
    rows,
    loaded: !!places && !(map.catchingUp && rows.length === 0),
    places: Math.max(
      rows.length,
      sum(clusters, (cluster) => cluster.places),
    ),
    dogs: dogs ?? 0,
  }
}
