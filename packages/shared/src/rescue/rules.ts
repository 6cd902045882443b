import { EARTH_RADIUS_M, metresBetween, type Area, type Point } from '../geo'
import { DAY } from '../time'

export const MAX_LOST_PHOTOS = 6
export const LOST_REPORT_LIFE_MS = 60 * DAY

const BOARD_RADIUS_KM = 50

/** The board always reaches as far as a person's alerts do. */
export const boardRadiusKm = (alertRadiusKm: number) => Math.max(BOARD_RADIUS_KM, alertRadiusKm)

/** At or within the radius, to the metre. */
export const isInAlertRange = (home: Point, alertRadiusKm: number, lastSeen: Point) =>
  Math.round(metresBetween(home, lastSeen)) <= alertRadiusKm * 1000

const DEGREES = 180 / Math.PI

/** A box that holds every point within `km` of the centre, over a pole or 180° longitude too. */
export function boxAround({ lat, lng }: Point, km: number): Area {
  const angle = (km * 1000 + 1) / EARTH_RADIUS_M
  const south = Math.max(-90, lat - angle * DEGREES)
  const north = Math.min(90, lat + angle * DEGREES)
  if (south === -90 || north === 90) return { west: -180, south, east: 180, north }
  const reach = Math.asin(Math.min(1, Math.sin(angle) / Math.cos(lat / DEGREES))) * DEGREES
  const wrap = (degrees: number) => ((degrees + 540) % 360) - 180
  return { west: wrap(lng - reach), south, east: wrap(lng + reach), north }
}

export const lastSeenPoint = (report: { lastSeenLat: number; lastSeenLng: number }): Point => ({
  lat: report.lastSeenLat,
  lng: report.lastSeenLng,
})

/** Such as "Biscuit, Beagle", or the breed alone when the name is not known. */
export const lostDogLabel = ({ dogName, breed }: { dogName?: string | null; breed: string }) =>
  dogName ? `${dogName}, ${breed}` : breed
