import { z } from 'zod'
import { id, time } from '../contract/fields'
import { dog } from '../dogs'
import { audience, person } from '../people'
import { placeId, placeSummary } from '../places'

/** A park's count of active check-ins. The highest `version` is the newest. */
export const heat = z.object({
  placeId,
  count: z.int(),
  version: z.int(),
  lat: z.number(),
  lng: z.number(),
  /** The count 15 minutes ago. Snapshots have it, and pushed changes do not. */
  earlier: z.int().optional(),
})

/** Your own check-in. */
export const checkIn = z.object({
  id,
  userId: id,
  dogId: id,
  placeId,
  place: placeSummary,
  audience,
  startedAt: time,
  endsAt: time,
  endedAt: time.nullable(),
})

export const rosterEntry = z.object({
  checkInId: id,
  dog,
  owner: person,
  isFriend: z.boolean(),
  /** When the visit began, which "Still here" does not move. */
  arrivedAt: time,
  startedAt: time,
  endsAt: time,
})

/** `count` includes the dogs that `items` hides from you. */
export const roster = z.object({ count: z.int(), version: z.int(), items: z.array(rosterEntry) })

export const pastVisit = z.object({
  dog,
  owner: person,
  /** The date at the park. */
  day: z.string(),
  /** Null unless the visit is yours or a friend's. */
  arrivedAt: time.nullable(),
  leftAt: time.nullable(),
})

export const usualWeek = z.object({
  timeZone: z.string(),
  /** Typical dogs by weekday (Sunday first) and hour at the park. Null when history is too thin. */
  days: z.array(z.array(z.number())).nullable(),
})

export const parkPreferences = z.object({
  favourite: z.boolean(),
  /** Alerts once, when the park is next down to one dog or none, and then turns itself off. */
  alertWhenQuiet: z.boolean(),
  alertOnFriend: z.boolean(),
})

export type Heat = z.output<typeof heat>
export type CheckIn = z.output<typeof checkIn>
export type RosterEntry = z.output<typeof rosterEntry>
export type Roster = z.output<typeof roster>
export type PastVisit = z.output<typeof pastVisit>
export type ParkPreferences = z.output<typeof parkPreferences>
