import { z } from 'zod'
import { id } from '../contract/fields'
import { area, isUpright, UPRIGHT_MESSAGE } from '../geo'
import { placeId } from '../places'
import { heat, roster, rosterEntry } from './schemas'

export const parkFrames = [
  z
    .object({ type: z.literal('watch'), placeId })
    .describe('Answers with `roster`, and then sends every version of that park.'),
  z.object({ type: z.literal('unwatch'), placeId }).describe('Stops watching a park.'),
  area
    .extend({ type: z.literal('watch.area') })
    .refine(isUpright, UPRIGHT_MESSAGE)
    .describe('Replaces the last area. Answers with `heat` events and `area`, then sends counts.'),
  z.object({ type: z.literal('unwatch.area') }).describe('Stops watching the area.'),
] as const

export const parkEvents = [
  heat
    .extend({ type: z.literal('heat'), watched: z.literal(true).optional() })
    .describe("A park's count. With `watched`, it ends one version of a watched park."),
  area
    .extend({ type: z.literal('area'), complete: z.boolean() })
    .describe('Ends the snapshot of an area. If `complete`, parks left out have no check-ins.'),
  roster
    .extend({ type: z.literal('roster'), placeId })
    .describe('Who is at a watched park. Sent again when what you may see there changes.'),
  rosterEntry
    .extend({ type: z.literal('checkin.started'), placeId, version: z.int() })
    .describe('A dog that you may see arrived at a watched park.'),
  z
    .object({ type: z.literal('checkin.ended'), placeId, version: z.int(), checkInId: id })
    .describe('A dog that you could see left a watched park.'),
  z
    .object({ type: z.literal('checkins.changed') })
    .describe('Your own check-ins changed, perhaps on another device.'),
] as const
