import { sql, type SQL } from 'drizzle-orm'
import { EARTH_RADIUS_M, metresBetween } from '@romp/shared'
import { transact, type Context } from '../../../context'
import { places, type PlaceRow } from '../../../db/schema/places'
import { SAME_PLACE_M } from '../places'
import { nameKeyOf } from '../search/words'
import { lockPlaces, savePlaces, type PlaceToSave } from '../store'
import { loadTowns, type Towns } from '../towns'
import { OSM, sourceOf, spareIdOf } from './ids'
import { asNewPlace, isVersionOf, merged, nameOf } from './merge'
import type { Draft, ImportPlan } from './plan'

/** Rows in one transaction. The embedded database serves nobody else meanwhile. */
const BATCH_SIZE = 250
/** After this many changes the planner's statistics are renewed at once. */
const LARGE_IMPORT = 1000
const SAME_PLACE_DEGREES = (SAME_PLACE_M / EARTH_RADIUS_M) * (180 / Math.PI)

export interface ImportResult {
  added: number
  /** Rows that were places already, with or without news. */
  updated: number
  /** Those of `updated` that brought no news. */
  unchanged: number
  skipped: number
}

interface ApplyOptions {
  /** Counts what would happen, and writes nothing. */
  dryRun?: boolean
  onProgress?: (done: number, total: number) => void
}

const placesAmong = (ctx: Context, ids: SQL) =>
  ctx.db
    .select()
    .from(places)
    .where(sql`${places.id} = any(${ids})`)

/** For each row, the ids of places with its name in a box around it. */
async function namesakesOf(ctx: Context, drafts: Draft[], towns: Towns) {
  const rows = drafts.map((draft) => {
    const { id, kind, lat, lng } = draft
    return { id, kind, lat, lng, key: nameKeyOf(nameOf(draft, towns)) }
  })
  const found = await ctx.db.execute<{ id: string; namesakes: string[] }>(sql`
    select draft.id, array(
      select id from places
      where name_key = draft.key and kind || '' = draft.kind
        and lat between draft.lat - ${SAME_PLACE_DEGREES} and draft.lat + ${SAME_PLACE_DEGREES}
        and least(abs(lng - draft.lng), 360 - abs(lng - draft.lng)) * cosd(lat) <= ${2 * SAME_PLACE_DEGREES}
    ) as namesakes
    from json_to_recordset(${JSON.stringify(rows)}) as draft(id text, kind text, lat float8, lng float8, key text)`)
  return new Map(found.rows.map(({ id, namesakes }) => [id, namesakes]))
}

/** Decides, batch by batch, which stored place each row of one file is. */
class Matcher {
  private readonly drafts: Map<string, Draft>
  /** Places of the file's own source that a row has taken under another id. */
  private readonly taken = new Set<string>()

  constructor(
    plan: ImportPlan,
    private readonly towns: Towns,
  ) {
    this.drafts = new Map(plan.places.map((draft) => [draft.id, draft]))
  }

  async match(ctx: Context, batch: Draft[]) {
    const namesakes = await namesakesOf(ctx, batch, this.towns)
    const ids = [
      ...batch.flatMap((draft) => [draft.id, spareIdOf(draft)]),
      ...[...namesakes.values()].flat(),
    ]
    const rows = await placesAmong(ctx, sql`${sql.param(ids)}::text[]`)
    const stored = new Map(rows.map((row) => [row.id, row]))
    return batch.map((draft) => {
      const holder = stored.get(draft.id)
      if (holder && isVersionOf(holder, draft)) return { draft, place: holder }
      const near = (namesakes.get(draft.id) ?? []).flatMap((id) => stored.get(id) ?? [])
      const place = stored.get(spareIdOf(draft)) ?? this.nearestFree(near, draft)
      if (place) this.taken.add(place.id)
      return { draft: holder ? { ...draft, id: spareIdOf(draft) } : draft, place }
    })
  }

  private nearestFree(near: PlaceRow[], draft: Draft): PlaceRow | undefined {
    return near
      .filter((place) => metresBetween(place, draft) <= SAME_PLACE_M && this.isFree(place, draft))
      .sort(
        (a, b) => metresBetween(a, draft) - metresBetween(b, draft) || a.id.localeCompare(b.id),
      )[0]
  }

  /** Another source's place, or one of its own whose id the publisher has since changed. */
  private isFree(place: PlaceRow, draft: Draft): boolean {
    if (sourceOf(place.id) !== sourceOf(draft.id)) return true
    if (sourceOf(place.id) === OSM || this.taken.has(place.id)) return false
    const owner = this.drafts.get(place.id)
    return !owner || !isVersionOf(place, owner)
  }

  /** So that a later row of the file does not merge with a place that an earlier one added. */
  markAdded(id: string): void {
    this.taken.add(id)
  }
}

/** Writes a plan in batches. Stopped half way, it is safe to run again. */
export async function applyImport(
  ctx: Context,
  plan: ImportPlan,
  { dryRun = false, onProgress }: ApplyOptions = {},
): Promise<ImportResult> {
  const towns = await loadTowns()
  const matcher = new Matcher(plan, towns)
  const result = { added: 0, updated: 0, unchanged: 0, skipped: plan.skipped.length }

  async function applyBatch(ctx: Context, batch: Draft[]) {
    await lockPlaces(ctx)
    const added: PlaceToSave[] = []
    const changed = new Map<string, PlaceRow>()
    for (const { draft, place } of await matcher.match(ctx, batch)) {
      if (!place) {
        added.push(asNewPlace(draft, towns))
        matcher.markAdded(draft.id)
        continue
      }
      const news = merged(changed.get(place.id) ?? place, draft)
      if (news) changed.set(place.id, news)
      else result.unchanged++
      result.updated++
    }
    result.added += added.length
    if (!dryRun && added.length + changed.size > 0)
      await savePlaces(ctx, [...added, ...changed.values()])
  }

  for (let done = 0; done < plan.places.length; done += BATCH_SIZE) {
    const batch = plan.places.slice(done, done + BATCH_SIZE)
    await transact(ctx, (ctx) => applyBatch(ctx, batch))
    onProgress?.(done + batch.length, plan.places.length)
  }
  if (!dryRun && plan.places.length - result.unchanged >= LARGE_IMPORT) {
    await ctx.db.execute(sql`analyze places, place_words`)
  }
  return result
}
