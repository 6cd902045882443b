import type { AreaPins, PlaceKind } from '@romp/shared'
import { sum } from 'd3'
import { useMemo } from 'react'
import { useHeatStore } from '@/store/heat'
import type { Camera } from '../camera'
import { clusterCounter, readingOf, type CountSource } from '../counts'
import { useRestingView } from '../use-camera'
import { groupingZoom, groupPins, loneOf, type PinGroup } from './grouping'
import { Marker } from './Marker'

interface Props {
  camera: Camera
  kind: PlaceKind
  places: AreaPins
  /** Without these, pins show no numbers. */
  counts?: CountSource
  favourites?: ReadonlySet<string>
  onPress?: (group: PinGroup) => void
}

export function PinLayer({ camera, kind, places, counts, favourites, onPress }: Props) {
  useHeatStore((heat) => heat.revision)
  const zoom = groupingZoom(useRestingView(camera).zoom)
  const { pins, clusters, level } = places
  const groups = useMemo(
    () => groupPins(clusters.length > 0 ? [] : pins, clusters, zoom),
    [pins, clusters, zoom],
  )
  const dogsIn = counts && clusterCounter(counts, level)

  function countOf(group: PinGroup) {
    if (!counts || !dogsIn) return null
    const lone = loneOf(group)
    if (lone) return readingOf(counts, lone).count
    return sum(group.pins, (pin) => readingOf(counts, pin).count) + sum(group.clusters, dogsIn)
  }

  return groups.map((group) => (
    <Marker
      key={group.key}
      camera={camera}
      group={group}
      kind={kind}
      basis={counts?.basis ?? 'live'}
      count={countOf(group)}
      favourite={group.places === 1 && favourites?.has(group.key)}
      onPress={onPress}
    />
  ))
}
