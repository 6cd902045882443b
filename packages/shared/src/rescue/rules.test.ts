import fc from 'fast-check'
import { expect, it } from 'vitest'
import { areaHolds, metresBetween } from '../geo'
import { boxAround } from './rules'

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true })

it('boxes every point of a circle, anywhere on the globe', () => {
  fc.assert(
    fc.property(
      between(-90, 90),
      between(-180, 180),
      between(-1, 1),
      between(-20, 20),
      (lat, lng, north, east) => {
        const centre = { lat, lng }
        const point = {
          lat: Math.max(-90, Math.min(90, lat + north)),
          lng: ((lng + east + 540) % 360) - 180,
        }
        expect(areaHolds(boxAround(centre, metresBetween(centre, point) / 1000), point)).toBe(true)
      },
    ),
    { seed: 8, numRuns: 2000 },
  )
})
