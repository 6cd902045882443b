import { isDeepStrictEqual } from 'node:util'
import { metresBetween, type PlaceKind } from '@romp/shared'
import type { PlaceRow } from '../../../db/schema/places'
import { nameKeyOf } from '../search/words'
import { outlineHolds } from '../shapes'
import type { Towns } from '../towns'
import { OSM, sourceOf } from './ids'
import type { Draft } from './plan'

/** Two publishers can both call a file parks.csv and count from 1. These tell their places apart. */
const RENAMED_WITHIN_M = 500
const MOVED_WITHIN_M = 25_000

const UNNAMED: Record<PlaceKind, string> = { park: 'Dog park', vet: 'Vet', shop: 'Pet shop' }

export function nameOf(draft: Draft, towns: Towns): string {
  if (draft.name) return draft.name
  if (draft.address) return `${UNNAMED[draft.kind]}, ${draft.address}`
  const { city } = towns.cityAt(draft)
  return city ? `${UNNAMED[draft.kind]} near ${city}` : UNNAMED[draft.kind]
}

/** The nearest town is the last resort: it may lie across a river or a border. */
export function asNewPlace(draft: Draft, towns: Towns) {
  const town = draft.city ? { city: draft.city } : towns.cityAt(draft)
  const known = Object.entries(draft).filter(([, value]) => value !== undefined)
  const { id, kind, lat, lng } = draft
  return { ...town, ...Object.fromEntries(known), id, kind, lat, lng, name: nameOf(draft, towns) }
}

/** Whether a row is a newer version of the stored place that has its id. */
export function isVersionOf(stored: PlaceRow, draft: Draft): boolean {
  if (sourceOf(draft.id) === OSM) return true
  const isNamedAlike = !draft.name || nameKeyOf(draft.name) === stored.nameKey
  return metresBetween(stored, draft) <= (isNamedAlike ? MOVED_WITHIN_M : RENAMED_WITHIN_M)
}

/** Another source only fills gaps, so that the order and number of imports do not matter. */
function filledIn(stored: PlaceRow, draft: Draft): PlaceRow {
  const fitting = draft.outline && outlineHolds(draft.outline, stored) ? draft.outline : null
  return {
    ...stored,
    address: stored.address || (draft.address ?? ''),
    city: stored.city || (draft.city ?? ''),
    state: stored.state || (draft.state ?? ''),
    outline: stored.outline ?? fitting,
    hoursJson: stored.hoursJson ?? draft.hoursJson ?? null,
    rating: stored.rating ?? draft.rating ?? null,
    fenced: stored.fenced ?? draft.fenced ?? null,
    water: stored.water ?? draft.water ?? null,
  }
}

/** A place's own source corrects it, and what the row leaves out is kept. */
function corrected(stored: PlaceRow, draft: Draft): PlaceRow {
  const fitting = stored.outline && outlineHolds(stored.outline, draft) ? stored.outline : null
  const isOtherCity = draft.city !== undefined && draft.city !== stored.city
  return {
    ...stored,
    kind: draft.kind,
    name: draft.name ?? stored.name,
    lat: draft.lat,
    lng: draft.lng,
    address: draft.address ?? stored.address,
    city: draft.city ?? stored.city,
    state: draft.state ?? (isOtherCity ? '' : stored.state),
    outline: draft.outline ?? fitting,
    hoursJson: draft.hoursJson ?? stored.hoursJson,
    rating: draft.rating ?? stored.rating,
    fenced: draft.fenced ?? stored.fenced,
    water: draft.water ?? stored.water,
  }
}

/** The stored place with the row's news, or undefined if it brings none. A claimant's word stands. */
export function merged(stored: PlaceRow, draft: Draft): PlaceRow | undefined {
  const isOwn = sourceOf(stored.id) === sourceOf(draft.id) && !stored.claimed
  const place = isOwn ? corrected(stored, draft) : filledIn(stored, draft)
  return isDeepStrictEqual(place, stored) ? undefined : place
}
