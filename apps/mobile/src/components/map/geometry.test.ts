import { areaHolds, eastOf, toPoint, toWorld, type Pin, type Point } from '@romp/shared'
import fc from 'fast-check'
import { poseOfRegion } from './base/region'
import { clusterCounter, readingOf, type CountSource } from './counts'
import { frameAround } from './framing'
import { CELL, HeatField } from './heat/field'
import { Glows, type Spot } from './heat/glows'
import { colorOf, strengthOf } from './heat/scale'
import { groupPins } from './pins/grouping'
import { listPlaces } from './sheet/listing'
import { areaAround, inView, poseAt, poseToFit, toScreen, worldSize, type MapView } from './view'

const PHONE = { width: 390, height: 600 }
const SEEDED = { seed: 7, numRuns: 100 }
const EASE_MS = 400

const share = fc.integer({ min: 0, max: 1000 }).map((n) => n / 1000)
const anyView = fc
  .record({
    lat: fc.constantFrom(0, 40.7, 60, -45),
    lng: fc.constantFrom(-74, 10.7, 179.999, -180),
    zoom: share.map((part) => 3 + 15 * part),
  })
  .map(({ zoom, ...centre }): MapView => ({ ...poseAt(centre, zoom), ...PHONE }))
const onScreen = fc.tuple(share, share)

/** The point that lies these shares of the way across and down a view. */
const pointIn = (view: MapView, [across, down]: [number, number]) =>
  toPoint({
    x: view.x + ((across - 0.5) * view.width) / worldSize(view.zoom),
    y: view.y + ((down - 0.5) * view.height) / worldSize(view.zoom),
  })

const pinAt = (point: Point, id: string | number): Pin => ({
  ...point,
  id: `test:${id}`,
  kind: 'park',
  name: `Park ${id}`,
  address: '',
  fenced: null,
  water: null,
  hoursJson: null,
  timeZone: 'UTC',
})

const CITY: MapView = { ...poseAt({ lat: 60, lng: 180 }, 13), ...PHONE }

describe('views', () => {
  test('the area that is asked for holds all that is on screen', () => {
    fc.assert(
      fc.property(anyView, onScreen, (view, at) => areaHolds(areaAround(view), pointIn(view, at))),
      SEEDED,
    )
  })

  test('a fitted view shows every point', () => {
    fc.assert(
      fc.property(anyView, fc.array(onScreen, { minLength: 1 }), (view, places) => {
        const points = places.map((at) => toWorld(pointIn(view, at)))
        const fitted = { ...poseToFit(points, PHONE), ...PHONE }
        expect(fitted.zoom).toBeGreaterThan(view.zoom - 0.001)
        return points.every((point) => inView(fitted, point, 0.01))
      }),
      SEEDED,
    )
  })

  test("Google's region, as Android reports it, gives back the view that it came from", () => {
    fc.assert(
      fc.property(anyView, (view) => {
        const [first, last] = [pointIn(view, [0, 0]), pointIn(view, [1, 1])]
        const region = {
          latitude: (first.lat + last.lat) / 2,
          longitude: toPoint(view).lng,
          latitudeDelta: first.lat - last.lat,
          longitudeDelta: last.lng - first.lng,
        }
        const pose = poseOfRegion(region, view.width)
        expect(pose.zoom).toBeCloseTo(view.zoom, 5)
        expect(toScreen(view, pose).left).toBeCloseTo(view.width / 2)
        expect(toScreen(view, pose).top).toBeCloseTo(view.height / 2)
      }),
      SEEDED,
    )
  })

  test('the map opens on the user, wide enough for a park that is 20 km away', () => {
    const [here, park] = [
      { lat: 60, lng: 10 },
      { lat: 60, lng: 10.36 },
    ]
    const view = { ...frameAround(here, [pinAt(park, 1)], PHONE), ...PHONE }
    expect(view).toMatchObject(toWorld(here))
    expect(inView(view, toWorld(park))).toBe(true)
  })
})

describe('markers', () => {
  test('every place is in one marker, no two markers overlap, and order plays no part', () => {
    fc.assert(
      fc.property(anyView, fc.array(onScreen, { maxLength: 80, size: 'max' }), (view, places) => {
        const pins = places.map((at, index) => pinAt(pointIn(view, at), index))
        const groups = groupPins(pins, [], view.zoom)
        const ids = (some: Pin[]) => some.map((pin) => pin.id).sort()
        expect(ids(groups.flatMap((group) => group.pins))).toEqual(ids(pins))
        expect(groupPins(pins.toReversed(), [], view.zoom)).toEqual(groups)
        const gap = (a: (typeof groups)[number], b: typeof a) =>
          Math.max(Math.abs(eastOf(a.x, b.x)), Math.abs(a.y - b.y)) * worldSize(view.zoom)
        return groups.every((a) => groups.every((b) => a === b || gap(a, b) > 43.99))
      }),
      { ...SEEDED, numRuns: 30 },
    )
  })

  test('parks on either side of 180° merge between themselves', () => {
    const pins = [pinAt({ lat: 0, lng: 179.99 }, 1), pinAt({ lat: 0, lng: -179.99 }, 2)]
    const groups = groupPins(pins, [], 8)
    expect(groups.map((group) => Math.abs(toPoint(group).lng))).toEqual([expect.closeTo(180)])
  })
})

describe('counts', () => {
  const park = pinAt({ lat: 1, lng: 1 }, 1)
  const source = (more: Partial<CountSource>): CountSource => ({
    basis: 'live',
    parks: new Map(),
    area: { west: 0, south: 0, east: 2, north: 2 },
    complete: true,
    filtered: false,
    ...more,
  })

  test('a park has "no check-ins" only where that is known', () => {
    expect(readingOf(source({}), park).count).toBe(0)
    expect(readingOf(source({}), { ...park, lat: 3 }).count).toBeNull()
    expect(readingOf(source({ complete: false }), park).count).toBeNull()
    expect(readingOf(source({ basis: 'stale' }), park).count).toBeNull()
    expect(readingOf(source({ basis: 'usual' }), park).count).toBeNull()
  })

  test("a cluster's total is live, unless only the server can know it", () => {
    const parks = new Map([[park.id, { ...park, placeId: park.id, count: 3 }]])
    const cluster = { ...park, x: 8, y: 7, places: 400, dogs: 9 }
    expect(clusterCounter(source({ parks }), 4)(cluster)).toBe(3)
    expect(clusterCounter(source({ parks, filtered: true }), 4)(cluster)).toBe(9)
    expect(clusterCounter(source({ parks, complete: false }), 4)(cluster)).toBe(9)
  })

  test('a park whose count is unknown is neither the quietest nor the busiest', () => {
    const counts = [null, 5, 0, 5]
    const pins = counts.map((_, index) => pinAt({ lat: index, lng: 0 }, index))
    const sorted = (order: 'quietest' | 'busiest') =>
      listPlaces(pins, { lat: 0, lng: 0 }, order, (pin) => ({
        basis: 'live',
        count: counts[pin.lat] ?? null,
      })).map((row) => row.pin.lat)
    expect(sorted('quietest')).toEqual([2, 1, 3, 0])
    expect(sorted('busiest')).toEqual([1, 3, 2, 0])
  })
})

describe('heat', () => {
  const spotAt = (at: [number, number], count: number, id = 0, view = CITY): Spot => ({
    ...pointIn(view, at),
    placeId: `test:${id}`,
    count,
  })

  function fieldOf(spots: Spot[], view = CITY) {
    const glows = new Glows(EASE_MS)
    glows.replace(spots, 0)
    glows.advance(EASE_MS)
    const field = new HeatField(view)
    field.drawAll(glows.all)
    return field
  }
  const hottest = ({ cells }: HeatField) => cells.reduce((a, b) => Math.max(a, b))

  test('the scale is fixed, rises with each dog, and stops at ten', () => {
    expect([1, 5, 10, 50].map(colorOf)).toEqual([
      'rgb(255, 213, 128)',
      'rgb(255, 113, 91)',
      'rgb(255, 45, 32)',
      'rgb(255, 45, 32)',
    ])
    for (let dogs = 0; dogs < 10; dogs++) {
      expect(strengthOf(dogs + 1)).toBeGreaterThan(strengthOf(dogs))
    }
  })

  test('any number of quiet parks are no hotter than one', () => {
    const alone = hottest(fieldOf([spotAt([0.5, 0.5], 1)]))
    expect(alone).toBeGreaterThan(0)
    const crowd = Array.from({ length: 200 }, (_, n) => spotAt([0.4 + n / 1000, 0.5], 1, n))
    expect(hottest(fieldOf(crowd))).toBe(alone)
  })

  test('heat is centred on its pin while the map pans and zooms', () => {
    fc.assert(
      fc.property(anyView, onScreen, share, (view, [across, down], nudge) => {
        const spot = spotAt([0.2 + 0.6 * across, 0.2 + 0.6 * down], 6, 0, view)
        const field = fieldOf([spot], view)
        const later = { ...view, x: view.x + (60 * nudge) / worldSize(view.zoom) }
        later.zoom += nudge / 20
        expect(field.serves(later)).toBe(true)

        let [mass, column, row] = [0, 0, 0]
        field.cells.forEach((value, at) => {
          mass += value
          column += value * ((at % field.columns) + 0.5)
          row += value * (Math.floor(at / field.columns) + 0.5)
        })
        const { left, top, scale } = field.placeIn(later)
        const pin = toScreen(later, toWorld(spot))
        const off = [
          left + (column / mass) * scale - pin.left,
          top + (row / mass) * scale - pin.top,
        ]
        expect(Math.hypot(...off)).toBeLessThan(CELL / 8)
      }),
      { ...SEEDED, numRuns: 20 },
    )
  })

  test('patching after any changes gives what drawing afresh gives', () => {
    const change = fc.tuple(fc.nat(7), fc.nat(11), fc.nat(EASE_MS))
    const places = fc.array(onScreen, { minLength: 8, maxLength: 8 })
    fc.assert(
      fc.property(places, fc.array(change, { minLength: 5 }), (places, changes) => {
        const [glows, field, latest] = [
          new Glows(EASE_MS),
          new HeatField(CITY),
          new Map<number, Spot>(),
        ]
        let now = 0
        for (const [park, count, pause] of changes) {
          const spot = spotAt(places[park] ?? [0, 0], count, park)
          latest.set(park, spot)
          glows.update([spot], now)
          field.drawAround(glows.advance((now += pause)), glows.all)
        }
        field.drawAround(glows.advance(now + EASE_MS), glows.all)
        const fresh = fieldOf([...latest.values()]).cells
        return glows.settled && field.cells.every((value, at) => value === fresh[at])
      }),
      { ...SEEDED, numRuns: 20 },
    )
  })

  test('heat eases between levels, and leaves nothing behind at 0', () => {
    const glows = new Glows(EASE_MS)
    const strengthAt = (now: number) => glows.advance(now)[0]?.strength
    glows.update([spotAt([0.5, 0.5], 5)], 0)
    expect(strengthAt(EASE_MS / 4)).toBeGreaterThan(0)
    expect(strengthAt(EASE_MS / 2)).toBeLessThan(strengthOf(5))
    expect(strengthAt(EASE_MS)).toBe(strengthOf(5))
    glows.replace([], EASE_MS)
    expect(strengthAt(2 * EASE_MS)).toBe(0)
    expect(glows.all).toEqual([])
  })
})
