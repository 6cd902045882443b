import { readFile } from 'node:fs/promises'
import { parentPort, workerData } from 'node:worker_threads'
import decode from 'heic-decode'
import { z } from 'zod'

const { width, height, data } = await decode({
  buffer: await readFile(z.string().parse(workerData)),
})
const { buffer } = data
parentPort?.postMessage({ width, height, data }, buffer instanceof ArrayBuffer ? [buffer] : [])
