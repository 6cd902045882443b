import { metresBetween, type Answer, type Point } from '@romp/shared'
import { useMemo } from 'react'
import { keyOf } from '@/hooks/api'
import { useNearestParks } from '@/hooks/api/map'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { queryClient } from '@/services/query-client'

const SUGGESTED_PARKS = 2

function savedParksNear(point: Point) {
  const queryKey = keyOf('listPlaces', { query: { kind: 'park' } })
  const lists = queryClient.getQueriesData<Answer<'listPlaces'>>({ queryKey })
  const byId = new Map(
    lists.flatMap(([, list]) => list?.items ?? []).map((park) => [park.id, park]),
  )
  if (byId.size === 0) return undefined
  return [...byId.values()]
    .map((park) => ({ ...park, distanceM: metresBetween(point, park) }))
    .sort((a, b) => a.distanceM - b.distanceM)
}

/** The nearest two, from home without a fix. Offline, the nearest of those that the device knows. */
export function useSuggestedParks() {
  const { point } = useWhereabouts()
  const query = useNearestParks(point)
  const isOffline = query.fetchStatus === 'paused'
  const data = useMemo(() => {
    const parks = isOffline ? savedParksNear(point) : query.data?.items
    return parks && { items: parks.slice(0, SUGGESTED_PARKS) }
  }, [isOffline, point, query.data])
  return { ...query, data }
}
