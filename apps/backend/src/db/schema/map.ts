import { bigint, boolean, integer, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core'
import type { PlaceKind } from '@romp/shared'

/** The finest grid that `place_cells` holds. Its cells are 10 km across at the equator. */
export const FINEST_COUNTED_LEVEL = 12

/** How many places each cell of the map's grids holds. Triggers on `places` keep it true. */
export const placeCells = pgTable(
  'place_cells',
  {
    level: smallint().notNull(),
    kind: text().$type<PlaceKind>().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    fenced: boolean().notNull(),
    water: boolean().notNull(),
    places: integer().notNull(),
    /** In millionths of a degree, so that adding and taking away is exact. */
    latSum: bigint({ mode: 'number' }).notNull(),
    lngSum: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({
      name: 'place_cells_pkey',
      columns: [table.level, table.kind, table.x, table.y, table.fenced, table.water],
    }),
  ],
)
