import { heatRamp } from '@romp/shared'
import { range, rgb, scaleLinear } from 'd3'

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
export const radiusAt = scaleLinear([4, 10, 13, 16], [36, 40, 64, 104]).clamp(true)

/** A park's share of that radius. */
export const spreadOf = scaleLinear([0, 1, 5, 10], [0.4, 0.64, 0.88, 1]).clamp(true)

export interface HeatLook {
  dark: boolean
  /** Counts from the cache are gray. */
  stale: boolean
}

export const RAMP_LENGTH = 256

/** Red, green, blue and opacity for each byte of strength. */
export function rampOf({ dark, stale }: HeatLook): Uint8Array {
  const opacity = scaleLinear([0, 0.3, 0.6, 1], dark ? [0, 0.36, 0.7, 0.92] : [0, 0.66, 0.72, 0.86])
  const shades = range(RAMP_LENGTH).flatMap((step) => {
    const strength = step / (RAMP_LENGTH - 1)
    const { r, g, b } = rgb(stale ? heatRamp.stale : colorOf(strengthOf.invert(strength)))
    return [r, g, b, 255 * opacity(strength) * (stale ? 0.8 : 1)]
  })
  return Uint8Array.from(shades)
}
