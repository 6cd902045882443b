import { z } from 'zod'
import { queryFlag } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { areaQuery, isUpright, UPRIGHT_MESSAGE } from '../geo'
import { place, placeKind } from '../places'

/** An area with more places than this is answered with clusters. */
export const MAX_PINS = 300

/** How many of its busiest parks come with a clustered area. */
export const MAX_BUSIEST = 50

const pin = place.pick({
  id: true,
  kind: true,
  name: true,
  address: true,
  lat: true,
  lng: true,
  fenced: true,
  water: true,
  hoursJson: true,
  timeZone: true,
})

/** The places in one cell of the grid, at their mean position. */
const cluster = z.object({
  x: z.int(),
  y: z.int(),
  lat: z.number(),
  lng: z.number(),
  places: z.int(),
  dogs: z.int(),
})

const areaPins = z.object({
  /** Every place in the area or, when there are clusters, only its busiest parks. */
  pins: z.array(pin),
  clusters: z.array(cluster),
  /** The grid that the clusters' `x` and `y` belong to. */
  level: z.int(),
})

export type Pin = z.output<typeof pin>
export type Cluster = z.output<typeof cluster>
export type AreaPins = z.output<typeof areaPins>

export const mapRoutes = {
  getPins: {
    method: 'GET',
    path: '/map/pins',
    summary: "An area's places of one kind, or clusters with their dog totals when there are many.",
    access: 'user',
    query: z
      .object({
        ...areaQuery,
        kind: placeKind,
        fenced: queryFlag.optional(),
        water: queryFlag.optional(),
      })
      .refine(isUpright, UPRIGHT_MESSAGE),
    answer: areaPins,
  },
} as const satisfies RouteTable
