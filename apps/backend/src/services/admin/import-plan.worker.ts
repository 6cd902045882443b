import { readFile } from 'node:fs/promises'
import { parentPort, workerData } from 'node:worker_threads'
import { FileRefused, type ImportOptions } from '../places/import/options'
import { planImport, type ImportPlan } from '../places/import/plan'

export interface PlanRequest {
  file: string
  options: ImportOptions
}

export type PlanAnswer = { plan: ImportPlan } | { refusal: string }

async function answer({ file, options }: PlanRequest): Promise<PlanAnswer> {
  try {
    return { plan: planImport(await readFile(file), options) }
  } catch (error) {
    if (error instanceof FileRefused) return { refusal: error.message }
    throw error
  }
}

parentPort?.postMessage(await answer(workerData))
