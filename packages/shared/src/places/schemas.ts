import { z } from 'zod'
import { time } from '../contract/fields'
import { area } from '../geo'

export const MAX_PLACE_ID_LENGTH = 200

/** A place's source, a colon, and the source's own id for it. */
export const placeId = z
  .string()
  .max(MAX_PLACE_ID_LENGTH, 'This is not a place id')
  .regex(/^[\w.:~-]+$/, 'This is not a place id')
export const byPlaceId = z.object({ id: placeId })

export const placeKind = z.enum(['park', 'vet', 'shop'])

/** Enough to name a place and lead to it. */
export const placeSummary = z.object({ id: placeId, name: z.string() })

export const openingHours = z.object({
  /** As the source wrote them. */
  text: z.string(),
  /**
   * For each weekday, Sunday first: when it opens and closes, in minutes after that day's midnight.
   * A night's closing time is past 1440. Null when the text does not describe a steady week.
   */
  week: z.array(z.array(z.tuple([z.int(), z.int()]))).nullable(),
})

export const place = placeSummary.extend({
  kind: placeKind,
  /** These three are empty when unknown. */
  address: z.string(),
  city: z.string(),
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Out of 5. */
  rating: z.number().nullable(),
  hoursJson: openingHours.nullable(),
  timeZone: z.string(),
  /** Null is unknown, which is not the same as no. */
  fenced: z.boolean().nullable(),
  water: z.boolean().nullable(),
  claimed: z.boolean(),
  cachedAt: time,
})

/** `distanceM` is null when the request gave no position. */
export const listedPlace = place.extend({ distanceM: z.number().nullable() })

/** A GeoJSON MultiPolygon's coordinates: polygons of rings of `[lng, lat]`. */
export const outline = z.array(z.array(z.array(z.tuple([z.number(), z.number()]))))

export const placeDetail = place.extend({ outline: outline.nullable() })

export const city = z.object({
  name: z.string(),
  state: z.string(),
  /** ISO 3166 code. */
  country: z.string(),
  /** Such as "Portland, Oregon, United States". */
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
})

/** `street` and `road` hold lines, `label` holds points with a `name`, and the rest hold polygons. */
export const layerRole = z.enum([
  'world',
  'backdrop',
  'land',
  'green',
  'water',
  'street',
  'road',
  'label',
])

export const basemap = z.object({
  /** GeoJSON FeatureCollections, to draw in this order on the colour of water. */
  layers: z.array(z.object({ role: layerRole, url: z.string() })),
  credit: z.string(),
  /** What the city's own layers cover. Null when there is only the world's. */
  area: area.nullable(),
})

export type PlaceKind = z.output<typeof placeKind>
export type OpeningHours = z.output<typeof openingHours>
export type Place = z.output<typeof place>
export type Outline = z.output<typeof outline>
export type PlaceDetail = z.output<typeof placeDetail>
export type City = z.output<typeof city>
export type LayerRole = z.output<typeof layerRole>
export type Basemap = z.output<typeof basemap>
