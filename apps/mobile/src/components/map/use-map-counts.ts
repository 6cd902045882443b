import type { Area, Pin } from '@romp/shared'
import { useMemo } from 'react'
import { useUsualHeat } from '@/hooks/api/map'
import { useLiveArea } from '@/hooks/use-live-area'
import { onHeatChange, useHeatStore } from '@/store/heat'
import type { CountSource } from './counts'
import type { Spot } from './heat/glows'
import type { HeatSource } from './heat/use-heat-renderer'

/** An hour of the week at the parks. Sunday is 0. */
export interface UsualTime {
  weekday: number
  hour: number
}

interface Wanted {
  area: Area
  /** False while the map shows vets or shops. */
  showsParks: boolean
  /** The only parks to light, when the map is filtered. */
  only: Pin[] | undefined
  usualTime: UsualTime | undefined
}

const NO_HEAT: HeatSource = { spots: () => [] }

/** The numbers for the pins and the list, and the same ones for the heat. */
export function useMapCounts({ area, showsParks, only, usualTime }: Wanted) {
  const { stale, asOf, complete } = useLiveArea(area)
  const liveParks = useHeatStore((heat) => heat.parks)
  const usual = useUsualHeat(area, usualTime?.weekday)
  const hour = usualTime?.hour

  const usualParks = useMemo(() => {
    if (hour === undefined) return
    const spots = (usual.data?.items ?? []).map(({ hours, ...park }) => ({
      ...park,
      count: Math.round(hours[hour] ?? 0),
    }))
    return new Map(spots.map((spot) => [spot.placeId, spot]))
  }, [usual.data, hour])

  const counts = useMemo((): CountSource | undefined => {
    if (!showsParks) return
    const shared = { area, filtered: !!only }
    if (usualParks) return { ...shared, basis: 'usual', parks: usualParks, complete: true }
    return { ...shared, basis: stale ? 'stale' : 'live', parks: liveParks, complete }
  }, [showsParks, area, only, usualParks, liveParks, stale, complete])

  const heat = useMemo((): HeatSource => {
    if (!showsParks) return NO_HEAT
    const ids = only && new Set(only.map((pin) => pin.id))
    const shown = (spots: Iterable<Spot>) =>
      [...spots].filter((spot) => !ids || ids.has(spot.placeId))
    if (usualParks) return { spots: () => shown(usualParks.values()) }
    return {
      spots: () => shown(liveParks.values()),
      subscribe: (listener) => onHeatChange((changed) => listener(shown(changed))),
    }
  }, [showsParks, only, usualParks, liveParks])

  return { counts, heat, usual, stale, asOf }
}
