import { useIsFocused } from '@react-navigation/native'
import type { Pin, PlaceKind } from '@romp/shared'
import { useCallback, useState } from 'react'
import { showMenu } from '@/components/ui'
import { useBackPress } from '@/hooks/use-back-press'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { serverNow } from '@/services/clock'
import { lightHaptic } from '@/services/haptics'
import { frame } from './framing'
import { loneOf, type PinGroup } from './pins/grouping'
import { useArea, useRestingView } from './use-camera'
import { useMapCamera } from './use-map-camera'
import { useMapCounts, type UsualTime } from './use-map-counts'
import { useMapPlaces, type MapChoices } from './use-map-places'
import { useOpenPlace } from './use-open-place'
import { MAX_ZOOM, MIN_ZOOM } from './view'

export type MapModel = ReturnType<typeof useMapModel>

const NO_PINS: Pin[] = []

/** All that the Map tab knows and can do. Live counts reach the layers without passing through here. */
export function useMapModel() {
  const focused = useIsFocused()
  const whereabouts = useWhereabouts({ ask: true })
  const { camera, showAround } = useMapCamera(whereabouts.point)
  const view = useRestingView(camera)
  const area = useArea(view)
  const openPlace = useOpenPlace()

  const [choices, setChoices] = useState<MapChoices>({
    filter: { kind: 'park' },
    favouritesOnly: false,
    search: '',
  })
  const [usualTime, setUsualTime] = useState<UsualTime>()
  const [listOpen, setListOpen] = useState(false)
  const { filter, favouritesOnly, search } = choices

  const shown = useMapPlaces(camera, area, choices, focused)
  const filtered = shown.from !== 'area' || filter.fenced || filter.water
  const numbers = useMapCounts({
    area,
    showsParks: filter.kind === 'park',
    only: filtered ? (shown.places?.pins ?? NO_PINS) : undefined,
    usualTime,
  })

  function setSearch(text: string) {
    setChoices({ ...choices, search: text, favouritesOnly: false })
    setListOpen(text !== '')
  }

  useBackPress(focused && (listOpen || !!search || !!usualTime), () => {
    if (search) setSearch('')
    else if (listOpen) setListOpen(false)
    else setUsualTime(undefined)
  })

  const openGroup = useCallback(
    (group: PinGroup) => {
      const { pins } = group
      const lone = loneOf(group)
      const { zoom } = camera.view
      if (lone) return openPlace(lone)
      if (pins.length > 0 && zoom > MAX_ZOOM - 0.5) {
        const actions = pins.map((pin) => ({ label: pin.name, onPress: () => openPlace(pin) }))
        return showMenu('At this spot', actions)
      }
      const fitted = pins.length > 0 ? frame(pins, camera.view, MAX_ZOOM) : undefined
      const closer = Math.min(Math.max(fitted?.zoom ?? zoom + 2, zoom + 1), zoom + 3, MAX_ZOOM)
      camera.goTo({ ...(fitted ?? group), zoom: closer })
    },
    [camera, openPlace],
  )

  return {
    ...choices,
    ...shown,
    ...numbers,
    camera,
    view,
    whereabouts,
    usualTime,
    setUsualTime,
    listOpen,
    setListOpen,
    setSearch,
    openPlace,
    openGroup,
    chooseKind(kind: PlaceKind) {
      lightHaptic()
      setChoices({ filter: { kind }, favouritesOnly: false, search })
      if (kind !== 'park') setUsualTime(undefined)
    },
    toggleFeature(feature: 'fenced' | 'water') {
      const next = { ...filter, [feature]: filter[feature] ? undefined : true }
      setChoices({ filter: next, favouritesOnly: false, search })
    },
    toggleFavourites() {
      setChoices({ filter: { kind: 'park' }, favouritesOnly: !favouritesOnly, search: '' })
    },
    clearFilters() {
      setChoices({ filter: { kind: filter.kind }, favouritesOnly: false, search })
    },
    showUsual() {
      const now = new Date(serverNow())
      setUsualTime({ weekday: now.getDay(), hour: now.getHours() })
      setListOpen(false)
    },
    goNearMe: async () => showAround(await whereabouts.locate()),
    widen: () => camera.goTo({ ...camera.view, zoom: Math.max(MIN_ZOOM, camera.view.zoom - 1.5) }),
  }
}
