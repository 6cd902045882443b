import { importSizeFault, MINUTE, readPairs, type ImportQuery } from '@romp/shared'
import type { Context } from '../../context'
import { invalid, Refusal } from '../../errors'
import { startWorker } from '../../runtime/workers'
import { sizeOf } from '../media/storage'
import { applyImport } from '../places/import/apply'
import type { ImportOptions } from '../places/import/options'
import type { ImportPlan } from '../places/import/plan'
import type { PlanAnswer, PlanRequest } from './import-plan.worker'
import { logAdminAction } from './log'

const READING_TIMEOUT_MS = 2 * MINUTE
const PLACES_SHOWN = 10
const SKIPPED_SHOWN = 50

const optionsOf = (query: ImportQuery): ImportOptions => ({
  fileName: query.fileName,
  kind: query.kind || undefined,
  city: query.city || undefined,
  state: query.state || undefined,
  source: query.source || undefined,
  encoding: query.encoding || undefined,
  map: Object.fromEntries(readPairs(query.map)),
  where: Object.fromEntries(readPairs(query.where).map(([name, list]) => [name, list.split(',')])),
})

/** Reading blocks for seconds, so it gets a thread while the server carries on. */
async function readPlan(file: string, query: ImportQuery): Promise<ImportPlan> {
  const fault = importSizeFault(await sizeOf(file))
  if (fault) throw new Refusal('too_large', fault)
  const workerData: PlanRequest = { file, options: optionsOf(query) }
  const worker = startWorker('services/admin/import-plan', { workerData })
  const timer = setTimeout(() => void worker.terminate(), READING_TIMEOUT_MS)
  const answer = await new Promise<PlanAnswer>((resolve, reject) => {
    worker.once('message', resolve).once('error', reject)
    worker.once('exit', () => resolve({ refusal: 'This file took too long to read. Split it.' }))
  }).finally(() => clearTimeout(timer))
  if ('refusal' in answer) throw invalid('file', answer.refusal)
  return answer.plan
}

const outcomeOf = async (ctx: Context, plan: ImportPlan, dryRun: boolean) => ({
  ...(await applyImport(ctx, plan, { dryRun })),
  firstPlaces: plan.places.slice(0, PLACES_SHOWN),
  firstSkipped: plan.skipped.slice(0, SKIPPED_SHOWN),
  notes: plan.notes,
})

export const previewImport = async (ctx: Context, file: string, query: ImportQuery) =>
  outcomeOf(ctx, await readPlan(file, query), true)

export async function importPlaces(
  ctx: Context,
  adminId: string,
  file: string,
  query: ImportQuery,
) {
  const plan = await readPlan(file, query)
  // Logged first: each batch commits on its own, so one that stops half way has still happened.
  const detail = { name: query.fileName, places: plan.places.length }
  await logAdminAction(ctx, adminId, 'places.import', { type: 'file', id: query.fileName }, detail)
  return outcomeOf(ctx, plan, false)
}
