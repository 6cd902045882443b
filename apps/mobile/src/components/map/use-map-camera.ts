import { eastOf, type Point } from '@romp/shared'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useNearestParks } from '@/hooks/api/map'
import { frameAround } from './framing'
import { useCamera } from './use-camera'
import { worldSize, type Pose } from './view'

const isAt = (a: Pose, b: Pose) =>
  Math.abs(a.zoom - b.zoom) < 0.05 &&
  Math.hypot(eastOf(a.x, b.x), a.y - b.y) * worldSize(a.zoom) < 3

/** A camera that stays on `here` and its nearest parks until the user takes it elsewhere. */
export function useMapCamera(here: Point) {
  const nearest = useNearestParks(here).data?.items
  const camera = useCamera((size) => frameAround(here, nearest ?? [], size))
  const lastSent = useRef<Pose>(camera.view)
  const following = useRef(true)

  function showAround(point: Point) {
    following.current = true
    lastSent.current = frameAround(point, nearest ?? [], camera.view)
    if (!isAt(camera.view, lastSent.current)) camera.goTo(lastSent.current)
  }

  const keepUp = useEffectEvent(() => following.current && showAround(here))
  useEffect(() => void keepUp(), [here, nearest])
  useEffect(
    () => camera.rests.add(() => (following.current = isAt(camera.resting, lastSent.current))),
    [camera],
  )
  return { camera, showAround }
}
