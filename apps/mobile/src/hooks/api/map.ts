import {
  areaHolds,
  HEAT_REFRESH_MS,
  HOUR,
  type Area,
  type AreaPins,
  type Pin,
  type PlaceKind,
  type Point,
} from '@romp/shared'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { request } from '@/services/http'
import { CACHE_LIFE_MS, queryClient } from '@/services/query-client'
import { keyOf } from './keys'
import { useRoute } from './route'

export interface PinFilter {
  kind: PlaceKind
  fenced?: true
  water?: true
}

/** Of each kind. Saving whole answers instead would fill the device after a few pans. */
const MAX_SAVED_PINS = 400

const savedKey = (kind: PlaceKind) => ['saved pins', kind]

const belongs = (pin: Pin, area: Area, { fenced, water }: PinFilter) =>
  areaHolds(area, pin) && (!fenced || pin.fenced === true) && (!water || pin.water === true)

function savePins({ pins, clusters }: AreaPins, area: Area, filter: PinFilter) {
  if (clusters.length > 0) return
  const fresh = new Set(pins.map((pin) => pin.id))
  const stillStands = (pin: Pin) => !fresh.has(pin.id) && !belongs(pin, area, filter)
  queryClient.setQueryData<Pin[]>(savedKey(filter.kind), (saved = []) =>
    [...pins, ...saved.filter(stillStands)].slice(0, MAX_SAVED_PINS),
  )
}

/** An area's pins. Until the server answers, and when it cannot, they are the ones last seen there. */
export function usePins(area: Area, filter: PinFilter, enabled = true) {
  const { data: saved } = useQuery<Pin[]>({
    queryKey: savedKey(filter.kind),
    queryFn: skipToken,
    gcTime: CACHE_LIFE_MS,
    meta: { persist: true },
  })
  const filterKey = JSON.stringify(filter)
  const query = useQuery({
    queryKey: [...keyOf('getPins', { query: area }), filterKey],
    queryFn: async ({ signal }) => {
      const answer = await request('getPins', { query: { ...area, ...filter } }, { signal })
      savePins(answer, area, filter)
      return answer
    },
    placeholderData: (last, lastQuery) =>
      lastQuery?.queryKey.includes(filterKey) ? last : undefined,
    refetchInterval: HEAT_REFRESH_MS,
    enabled,
  })
  const answer = query.isPlaceholderData && query.isPaused ? undefined : query.data
  const data = useMemo(() => {
    if (answer) return answer
    const pins = saved?.filter((pin) => belongs(pin, area, filter)) ?? []
    return pins.length > 0 ? { pins, clusters: [], level: 0 } : undefined
  }, [answer, saved, area, filter])
  const { error, fetchStatus, refetch, isPlaceholderData: catchingUp } = query
  return { data, error, fetchStatus, refetch, catchingUp }
}

/** Enough to frame the map when it opens. Home shows the first few. */
const NEAREST_PARKS = 12

export const useNearestParks = (from: Point) =>
  useRoute(
    'listPlaces',
    { query: { kind: 'park', ...from, limit: NEAREST_PARKS } },
    { persist: true, keepPrevious: true },
  )

/** The last day's answer stands in while the next loads, but not when that cannot come. */
export function useUsualHeat(area: Area, weekday: number | undefined) {
  const { data, isPlaceholderData, isPaused, isError, refetch } = useRoute(
    'getUsualHeat',
    { query: { ...area, weekday: weekday ?? 0 } },
    { enabled: weekday !== undefined, keepPrevious: true, staleTime: HOUR },
  )
  return { data: isPlaceholderData && isPaused ? undefined : data, isPaused, isError, refetch }
}
