import type { WorldPoint } from '@romp/shared'
import { createContext } from 'react'
import { TOUCH_TARGET } from '@/theme'
import { toScreen, type MapView } from '../view'

export interface TapTarget {
  at: WorldPoint
  onPress: () => void
}

/**
 * On a phone the pins take no touches, or a drag that began on one would not move the map. They
 * list themselves here, and the map hands each tap to the nearest.
 */
export const TapTargets = createContext(new Set<TapTarget>())

/** Reaches the corners of a touch target. */
const REACH = TOUCH_TARGET / Math.SQRT2

export function targetAt(targets: Iterable<TapTarget>, view: MapView, tap: WorldPoint) {
  const finger = toScreen(view, tap)
  let nearest: TapTarget | undefined
  let least = REACH
  for (const target of targets) {
    const { left, top } = toScreen(view, target.at)
    const distance = Math.hypot(left - finger.left, top - finger.top)
    if (distance <= least) [nearest, least] = [target, distance]
  }
  return nearest
}
