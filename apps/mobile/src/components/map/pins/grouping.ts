import { cellKey, eastOf, toWorld, type Cluster, type Pin, type WorldPoint } from '@romp/shared'
import { worldSize } from '../view'

type Side = 'under' | 'over'

/** What one marker stands for: a place, or several that would overlap. */
export interface PinGroup extends WorldPoint {
  key: string
  places: number
  pins: Pin[]
  clusters: Cluster[]
  /** The place's name, when there is room for it under the marker or over it. */
  name?: { text: string; side: Side }
}

/** In points. No two markers come closer than their touch targets allow. */
const HEIGHT = 44
const widthOf = (group: PinGroup) => (loneOf(group) ? 44 : 60)

export const NAME_BOX = { width: 104, lineHeight: 13, gap: 18 }
const LETTER_WIDTH = 6.2
const NAMES_FROM_ZOOM = 12

export const loneOf = ({ pins, places }: PinGroup) => (places === 1 ? pins[0] : undefined)

interface Box {
  at: WorldPoint
  width: number
  /** From the point, downward. */
  top: number
  bottom: number
}

function overlap(a: Box, b: Box, size: number) {
  const down = (b.at.y - a.at.y) * size
  return (
    down + b.top < a.bottom &&
    down + b.bottom > a.top &&
    Math.abs(eastOf(a.at.x, b.at.x)) * size < (a.width + b.width) / 2
  )
}

const markerBox = (at: PinGroup, slack = 0): Box => ({
  at,
  width: widthOf(at) - 2 * slack,
  top: slack - HEIGHT / 2,
  bottom: HEIGHT / 2 - slack,
})

function nameBox(at: PinGroup, text: string, side: Side): Box {
  const { lineHeight, gap } = NAME_BOX
  const length = text.length * LETTER_WIDTH
  const width = Math.min(length, NAME_BOX.width)
  const reach = gap + (length > width ? 2 : 1) * lineHeight
  return side === 'under'
    ? { at, width, top: gap, bottom: reach }
    : { at, width, top: -reach, bottom: -gap }
}

function merge(a: PinGroup, b: PinGroup): PinGroup {
  const places = a.places + b.places
  return {
    key: a.key < b.key ? a.key : b.key,
    x: a.x + (eastOf(b.x, a.x) * b.places) / places,
    y: a.y + ((b.y - a.y) * b.places) / places,
    places,
    pins: [...a.pins, ...b.pins],
    clusters: [...a.clusters, ...b.clusters],
  }
}

/** On a map of dog parks, "Tompkins Square Park Dog Run" is clear without "Dog Run". */
const shortName = (name: string) =>
  name.replace(/(\S{4}) (dog (park|run|area|meadow)s?|off-leash area)\b/i, '$1')

function withNames(groups: PinGroup[], size: number): PinGroup[] {
  const taken = groups.map((group) => markerBox(group, 4))
  return groups.map((group) => {
    const lone = loneOf(group)
    if (!lone) return group
    const text = shortName(lone.name)
    for (const side of ['under', 'over'] as const) {
      const box = nameBox(group, text, side)
      if (taken.some((other) => other.at !== group && overlap(box, other, size))) continue
      taken.push(box)
      return { ...group, name: { text, side } }
    }
    return group
  })
}

/** Markers regroup at steps of zoom, and not for each small pinch. */
export const ZOOM_STEP = 0.25
export const groupingZoom = (zoom: number) => Math.floor(zoom / ZOOM_STEP + 0.01) * ZOOM_STEP

/** Merges what would overlap at this zoom. Counts play no part, so a check-in never moves a marker. */
export function groupPins(pins: Pin[], clusters: Cluster[], zoom: number): PinGroup[] {
  const size = worldSize(zoom)
  const singles: PinGroup[] = [
    ...pins.map((pin) => ({ ...toWorld(pin), key: pin.id, places: 1, pins: [pin], clusters: [] })),
    ...clusters.map((cluster) => ({
      ...toWorld(cluster),
      key: cellKey(cluster),
      places: cluster.places,
      pins: [],
      clusters: [cluster],
    })),
  ].sort((a, b) => (a.key < b.key ? -1 : 1))

  const placed: Box[] = []
  const groups: PinGroup[] = []
  for (let group of singles) {
    for (;;) {
      const box = markerBox(group)
      const index = placed.findIndex((other) => overlap(box, other, size))
      const other = groups[index]
      if (!other) break
      placed.splice(index, 1)
      groups.splice(index, 1)
      group = merge(other, group)
    }
    placed.push(markerBox(group))
    groups.push(group)
  }
  return zoom < NAMES_FROM_ZOOM ? groups : withNames(groups, size)
}
