import { toPoint, type Area, type AreaPins, type Pin, type Point } from '@romp/shared'
import { useEffect, useEffectEvent, useMemo } from 'react'
import type { QueryState } from '@/components/ui/QueryView'
import { useRoute } from '@/hooks/api'
import { usePins, type PinFilter } from '@/hooks/api/map'
import { useSavedParks } from '@/hooks/api/saved-parks'
import { useDebounced } from '@/hooks/use-debounced'
import type { Camera } from './camera'
import { frame, isNearby } from './framing'

export interface MapChoices {
  filter: PinFilter
  favouritesOnly: boolean
  search: string
}

interface MapPlaces {
  from: 'area' | 'search' | 'favourites'
  query: QueryState
  /** Undefined until they have come. */
  places: AreaPins | undefined
  /** The answer is still the last area's, so an empty view proves nothing yet. */
  catchingUp: boolean
  favourites: ReadonlySet<string>
}

const MAX_RESULTS = 30

/** A saved park comes with its name and position only. */
const BARE_PARK = {
  kind: 'park',
  address: '',
  fenced: null,
  water: null,
  hoursJson: null,
  timeZone: 'UTC',
} as const

const asPlaces = (pins?: Pin[]) => pins && { pins, clusters: [], level: 0 }

/** What the map and its list show: the area's places, a search's results, or the favourites. */
export function useMapPlaces(camera: Camera, area: Area, choices: MapChoices, active: boolean) {
  const { filter, favouritesOnly } = choices
  const typed = choices.search.trim()
  const q = useDebounced(typed)
  const from = typed && q ? 'search' : favouritesOnly ? 'favourites' : 'area'

  // Where the search began. It must not move when the map goes to the results.
  const near: Point = useMemo(
    () => (from === 'search' ? toPoint(camera.resting) : { lat: 0, lng: 0 }),
    [camera, from],
  )
  const inArea = usePins(area, filter, active && from === 'area')
  const search = useRoute(
    'listPlaces',
    { query: { ...filter, ...near, q, limit: MAX_RESULTS } },
    { enabled: from === 'search' },
  )
  const saved = useSavedParks()

  const favourites = useMemo(
    () =>
      saved.data?.items
        .filter((park) => park.favourite)
        .map(({ place }): Pin => ({ ...BARE_PARK, ...place })),
    [saved.data],
  )
  const chosen = { area: undefined, search: search.data?.items, favourites }[from]

  const show = useEffectEvent((pins: Pin[]) => {
    const [first] = pins
    if (!first) return
    const framed = from === 'search' ? pins.filter((pin) => isNearby(first, pin)) : pins
    camera.goTo(frame(framed, camera.view))
  })
  useEffect(() => chosen && show(chosen), [chosen])

  return {
    from,
    query: { area: inArea, search, favourites: saved }[from],
    places: useMemo(
      () => (from === 'area' ? inArea.data : asPlaces(chosen)),
      [from, inArea.data, chosen],
    ),
    catchingUp: from === 'area' && inArea.catchingUp,
    favourites: useMemo(() => new Set(favourites?.map((pin) => pin.id)), [favourites]),
  } satisfies MapPlaces
}
