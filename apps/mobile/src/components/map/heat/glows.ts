import { toWorld, type Point } from '@romp/shared'
import { easeCubicOut } from 'd3'
import type { Glow } from './field'
import { spreadOf, strengthOf } from './scale'

export interface Spot extends Point {
  placeId: string
  count: number
}

interface EasedGlow extends Glow {
  placeId: string
  /** The count that is drawn, on its way `from` one `to` another. */
  shown: number
  from: number
  to: number
  since: number
}

/** The lit parks, each easing toward its latest count. */
export class Glows {
  all: EasedGlow[] = []
  private readonly byPlace = new Map<string, EasedGlow>()
  private readonly easing = new Set<EasedGlow>()

  constructor(private readonly easeMs: number) {}

  get settled() {
    return this.easing.size === 0
  }

  update(spots: Iterable<Spot>, now: number) {
    for (const spot of spots) {
      const glow = this.byPlace.get(spot.placeId) ?? (spot.count > 0 && this.add(spot))
      if (glow) this.aim(glow, spot.count, now)
    }
  }

  /** Parks that are not among `spots` fade out. */
  replace(spots: Spot[], now: number) {
    const kept = new Set(spots.map((spot) => spot.placeId))
    for (const glow of this.all) if (!kept.has(glow.placeId)) this.aim(glow, 0, now)
    this.update(spots, now)
  }

  /** Moves every easing glow to where it is at `now`, and returns them. */
  advance(now: number): Glow[] {
    const changed = [...this.easing]
    for (const glow of changed) {
      const progress = Math.min(1, (now - glow.since) / this.easeMs)
      glow.shown = glow.from + (glow.to - glow.from) * easeCubicOut(progress)
      glow.strength = strengthOf(glow.shown)
      glow.spread = spreadOf(glow.shown)
      if (progress < 1) continue
      this.easing.delete(glow)
      if (glow.to === 0) this.byPlace.delete(glow.placeId)
    }
    if (this.all.length > this.byPlace.size) this.all = [...this.byPlace.values()]
    return changed
  }

  private add(spot: Spot) {
    const { placeId } = spot
    const { x, y } = toWorld(spot)
    const glow = { placeId, x, y, strength: 0, spread: 0, shown: 0, from: 0, to: 0, since: 0 }
    this.byPlace.set(placeId, glow)
    this.all.push(glow)
    return glow
  }

  private aim(glow: EasedGlow, count: number, now: number) {
    if (glow.to === count) return
    glow.from = glow.shown
    glow.to = count
    glow.since = now
    this.easing.add(glow)
  }
}
