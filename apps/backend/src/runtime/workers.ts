import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { Worker, type WorkerOptions } from 'node:worker_threads'
import { runsFromSource, shipped } from './shipped'

/** Starts src/NAME.worker.ts in a thread, for example `startWorker('db/embedded/engine')`. */
export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (!runsFromSource) {
    return new Worker(path.join(shipped.code, `${path.basename(name)}.worker.js`), options)
  }
  const entry = pathToFileURL(path.join(shipped.code, `${name}.worker.ts`))
  const loader = path.join(shipped.code, 'runtime/source-worker.js')
  return new Worker(loader, { ...options, argv: [entry.href], execArgv: [] })
}
