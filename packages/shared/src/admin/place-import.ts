import { z } from 'zod'
import { requiredText, text } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { placeKind } from '../places'

const MAX_IMPORT_MEGABYTES = 20

/** Why a file of this size cannot be imported through the console, if it cannot. */
export const importSizeFault = (bytes: number) =>
  bytes > MAX_IMPORT_MEGABYTES * 2 ** 20
    ? `This file is over ${MAX_IMPORT_MEGABYTES} MB. Split it, or use \`romp places import\`.`
    : undefined

const PAIR = /^([^=]+)=(.*)$/

const linesOf = (typed: string) => typed.split(/[\r\n]+/).filter((line) => line.trim())

/** Lines of `NAME=VALUE`, as the command line's repeated options are written. */
const pairs = (example: string) =>
  text(1000).refine(
    (typed) => linesOf(typed).every((line) => PAIR.test(line)),
    `Write each line like ${example}`,
  )

export const readPairs = (typed = '') =>
  linesOf(typed).map((line) => {
    const [, name = '', value = ''] = PAIR.exec(line) ?? []
    return [name.trim(), value.trim()] as const
  })

/** The options of `romp places import`. An empty one counts as not given. */
export const importSettings = z
  .object({
    kind: z.enum([...placeKind.options, '']),
    city: text(100),
    state: text(100),
    source: text(60),
    encoding: text(40),
    map: pairs('name=PARK'),
    where: pairs('TYPE=Dog run,Dog park'),
  })
  .partial()

const importQuery = importSettings.extend({ fileName: requiredText(255, 'Name the file') })

const importOutcome = z.object({
  added: z.int(),
  updated: z.int(),
  /** Those of `updated` that brought nothing new. */
  unchanged: z.int(),
  skipped: z.int(),
  firstPlaces: z.array(
    z.object({
      id: z.string(),
      kind: placeKind,
      name: z.string().nullish(),
      address: z.string().nullish(),
      city: z.string().nullish(),
      lat: z.number(),
      lng: z.number(),
    }),
  ),
  firstSkipped: z.array(
    z.object({ where: z.string(), name: z.string().optional(), reason: z.string() }),
  ),
  notes: z.array(z.string()),
})

export type ImportQuery = z.output<typeof importQuery>
export type ImportOutcome = z.output<typeof importOutcome>

const fileImport = {
  method: 'POST',
  access: 'admin',
  upload: true,
  query: importQuery,
  answer: importOutcome,
} as const

export const importRoutes = {
  previewImport: {
    ...fileImport,
    path: '/admin/places/preview',
    summary: 'Says what importing a file of places would do, and saves nothing.',
  },
  importPlaces: {
    ...fileImport,
    path: '/admin/places/import',
    summary: 'Adds or updates places from GeoJSON, Overpass JSON, CSV or TSV.',
  },
} as const satisfies RouteTable
