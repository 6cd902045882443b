import { clamp, eastOf, metresBetween, toWorld, type Pin, type Point } from '@romp/shared'
import { groupingZoom, groupPins, ZOOM_STEP } from './pins/grouping'
import { poseToFit, type Pose, type Size } from './view'

/** About as far as anyone drives to a dog park. */
const NEARBY_M = 40_000

const NEIGHBOURHOOD_ZOOM = 13.5
const CLOSEST_ZOOM = 14.5

/** The map opens close enough for this many of the nearest parks to have a pin each, if it can. */
const FIRST_CHOICES = 3

/** Room for a marker at each side, and for the controls that float over the top and the bottom. */
const clearOfControls = ({ width, height }: Size): Size => ({
  width: Math.max(width / 2, width - 90),
  height: Math.max(height / 3, height - 280),
})

export const isNearby = (from: Point, place: Point) => metresBetween(from, place) <= NEARBY_M

export const frame = (places: Point[], size: Size, closest = CLOSEST_ZOOM): Pose =>
  poseToFit(places.map(toWorld), clearOfControls(size), closest)

/** Centred on `here`, and wide enough to offer a choice of the nearest parks. */
export function frameAround(here: Point, nearestFirst: Pin[], size: Size): Pose {
  const centre = toWorld(here)
  const parks = nearestFirst.filter((park) => isNearby(here, park))
  if (parks.length === 0) return { ...centre, zoom: NEIGHBOURHOOD_ZOOM }
  const zoomFor = (shown: typeof parks) => {
    const mirrored = shown.map(toWorld).flatMap(({ x, y }) => [
      { x, y },
      { x: centre.x - eastOf(x, centre.x), y: 2 * centre.y - y },
    ])
    return poseToFit(mirrored, clearOfControls(size), CLOSEST_ZOOM).zoom
  }
  const closest = zoomFor(parks.slice(0, 1))
  // Streets stay legible unless that would leave even the nearest park out of sight.
  const widest = Math.min(NEIGHBOURHOOD_ZOOM, closest)
  const firstChoices = parks.slice(0, FIRST_CHOICES)
  const merges = (zoom: number) => groupPins(firstChoices, [], zoom).length < firstChoices.length
  let zoom = groupingZoom(clamp(zoomFor(parks), widest, CLOSEST_ZOOM))
  while (merges(zoom) && zoom + ZOOM_STEP <= closest) zoom += ZOOM_STEP
  return { ...centre, zoom }
}
