import { heatRamp } from '@romp/shared'
import { color, range, scaleLinear } from 'd3'

const COUNTS = heatRamp.stops.map((stop) => stop.count)

/** Each stop's strength. The gaps before Moderate and before Busy are the wide ones. */
const STRENGTHS = [0.3, 0.5, 0.62, 0.8, 1]

/** Every scale is fixed: a park looks the same whatever else is on the map. */
export const strengthOf = scaleLinear([0, ...COUNTS], [0, ...STRENGTHS]).clamp(true)

export const colorOf = scaleLinear(
  COUNTS,
  heatRamp.stops.map((stop) => stop.color),
).clamp(true)

/** In points, for the busiest park. */
export const radiusAt = scaleLinear([4, 10, 13, 16], [22, 40, 74, 112]).clamp(true)

/** A park's share of that radius. */
export const spreadOf = scaleLinear([0, 1, 5, 10], [0.4, 0.62, 0.88, 1]).clamp(true)

export interface HeatLook {
  dark: boolean
  /** Counts from the cache are gray. */
  stale: boolean
}

const RAMP_STEPS = 32

/** Red, green, blue and opacity, each from 0 to 1, at even steps of strength. */
export function rampOf({ dark, stale }: HeatLook): Float32Array[] {
  const opacity = scaleLinear([0, 0.3, 1], dark ? [0, 0.5, 0.92] : [0, 0.72, 0.88])
  return range(RAMP_STEPS + 1).map((step) => {
    const strength = step / RAMP_STEPS
    const shade = stale ? heatRamp.stale : colorOf(strengthOf.invert(strength))
    const { r = 0, g = 0, b = 0 } = color(shade)?.rgb() ?? {}
    return Float32Array.of(r / 255, g / 255, b / 255, opacity(strength) * (stale ? 0.8 : 1))
  })
}
