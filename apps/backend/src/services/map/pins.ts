import { and, between, desc, eq, gt, inArray, sql, type Column } from 'drizzle-orm'
import {
  cellKey,
  cellsOf,
  levelFor,
  MAX_BUSIEST,
  MAX_PINS,
  type Area,
  type AreaPins,
  type PlaceKind,
} from '@romp/shared'
import type { Context } from '../../context'
import { withinArea } from '../../db/geo'
import { FINEST_COUNTED_LEVEL, placeCells } from '../../db/schema/map'
import { parkStates } from '../../db/schema/parks'
import { places } from '../../db/schema/places'

interface Wanted extends Area {
  kind: PlaceKind
  fenced?: boolean
  water?: boolean
}

const { id, kind, name, address, lat, lng, fenced, water, hoursJson, timeZone } = places
const pinColumns = { id, kind, name, address, lat, lng, fenced, water, hoursJson, timeZone }

const matching = (wanted: Wanted, table: typeof places | typeof placeCells) =>
  and(
    eq(table.kind, wanted.kind),
    wanted.fenced ? sql`${table.fenced}` : undefined,
    wanted.water ? sql`${table.water}` : undefined,
  )

const cellColumns = (at: { lat: Column; lng: Column }, level: number) => ({
  x: sql<number>`cell_x(${at.lng}, ${level})`,
  y: sql<number>`cell_y(${at.lat}, ${level})`,
})
const BY_CELL = sql`1, 2`

export async function pinsIn(ctx: Context, wanted: Wanted): Promise<AreaPins> {
  const level = levelFor(wanted)
  const count = level <= FINEST_COUNTED_LEVEL ? readCells : countCells
  const cells = await count(ctx, wanted, level)
  if (cells.reduce((total, cell) => total + cell.places, 0) <= MAX_PINS) {
    return { pins: await placesIn(ctx, wanted), clusters: [], level }
  }
  const [dogs, pins] =
    wanted.kind === 'park'
      ? await Promise.all([dogsByCell(ctx, wanted, level), busiestIn(ctx, wanted)])
      : [undefined, []]
  const clusters = cells.map((cell) => ({ ...cell, dogs: dogs?.get(cellKey(cell)) ?? 0 }))
  return { pins, clusters, level }
}

const placesIn = (ctx: Context, wanted: Wanted) =>
  ctx.db
    .select(pinColumns)
    .from(places)
    .where(and(matching(wanted, places), withinArea(wanted, places)))
    .limit(MAX_PINS)

/** Reads whole cells, so those at the edge include places just outside the area. */
function readCells(ctx: Context, wanted: Wanted, level: number) {
  const { columns, top, bottom } = cellsOf(wanted, level)
  const total = sql<number>`sum(${placeCells.places})::int`
  const mean = (sum: Column) => sql<number>`round(sum(${sum}) / ${total})::float8 / 1e6`
  return ctx.db
    .select({
      x: placeCells.x,
      y: placeCells.y,
      lat: mean(placeCells.latSum),
      lng: mean(placeCells.lngSum),
      places: total,
    })
    .from(placeCells)
    .where(
      and(
        eq(placeCells.level, level),
        matching(wanted, placeCells),
        inArray(placeCells.x, columns()),
        between(placeCells.y, top, bottom),
        gt(placeCells.places, 0),
      ),
    )
    .groupBy(BY_CELL)
}

/** For areas no larger than a city, which are cheap to count as they are asked for. */
const countCells = (ctx: Context, wanted: Wanted, level: number) =>
  ctx.db
    .select({
      ...cellColumns(places, level),
      lat: sql<number>`avg(${places.lat})`,
      lng: sql<number>`avg(${places.lng})`,
      places: sql<number>`count(*)::int`,
    })
    .from(places)
    .where(and(matching(wanted, places), withinArea(wanted, places)))
    .groupBy(BY_CELL)

/** Looks at `places` only when a filter needs it, so the cost follows the parks that have dogs. */
const litWithin = (wanted: Wanted) =>
  and(
    sql`${parkStates.count} > 0`,
    withinArea(wanted, parkStates),
    wanted.fenced || wanted.water
      ? sql`(select ${matching(wanted, places)} from ${places} where ${places.id} = ${parkStates.placeId})`
      : undefined,
  )

async function dogsByCell(ctx: Context, wanted: Wanted, level: number) {
  const rows = await ctx.db
    .select({ ...cellColumns(parkStates, level), dogs: sql<number>`sum(${parkStates.count})::int` })
    .from(parkStates)
    .where(litWithin(wanted))
    .groupBy(BY_CELL)
  return new Map(rows.map((row) => [cellKey(row), row.dogs]))
}

function busiestIn(ctx: Context, wanted: Wanted) {
  const busiest = ctx.db
    .select({ id: parkStates.placeId })
    .from(parkStates)
    .where(litWithin(wanted))
    .orderBy(desc(parkStates.count))
    .limit(MAX_BUSIEST)
  return ctx.db.select(pinColumns).from(places).where(inArray(places.id, busiest))
}
