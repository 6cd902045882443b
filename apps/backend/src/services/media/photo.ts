import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import sharp, { type Sharp } from 'sharp'
import { z } from 'zod'
import { SECOND, THUMB_EDGE } from '@romp/shared'
import { Refusal } from '../../errors'
import { startWorker } from '../../runtime/workers'
import { damaged, type Prepared } from './prepared'

/** Just above a 64-megapixel camera. A small file can claim a size that would fill the memory. */
const MAX_PHOTO_PIXELS = 65_000_000
const FULL_EDGE = 2048
const HEIC_TIMEOUT_MS = 60 * SECOND

// Each file is read once, and a cached one would stay open after it is deleted.
sharp.cache(false)

const decoded = z.object({ width: z.int(), height: z.int(), data: z.instanceof(Uint8ClampedArray) })

/** sharp has no HEVC decoder, and the one we use blocks for seconds, so it gets a thread. */
async function decodeHeic(file: string): Promise<Sharp> {
  const worker = startWorker('services/media/heic', {
    workerData: file,
    stdout: true,
    stderr: true,
  })
  try {
    const signal = AbortSignal.timeout(HEIC_TIMEOUT_MS)
    const [{ width, height, data }] = z
      .tuple([decoded])
      .parse(await once(worker, 'message', { signal }))
    return sharp(data, { raw: { width, height, channels: 4 } })
  } finally {
    await worker.terminate()
  }
}

async function openPhoto(file: string): Promise<Sharp> {
  const facts = await sharp(file, { limitInputPixels: false }).metadata()
  if (facts.width * facts.height > MAX_PHOTO_PIXELS) {
    const limit = MAX_PHOTO_PIXELS / 1_000_000
    throw new Refusal('too_large', `This photo is over ${limit} megapixels. Choose a smaller one.`)
  }
  // Many phones write JPEGs that draw harmless warnings.
  return facts.compression === 'hevc' ? decodeHeic(file) : sharp(file, { failOn: 'error' })
}

/** sharp writes no metadata unless it is asked to, so the location goes too. */
const asJpeg = (image: Sharp, edge: number) =>
  image
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })

async function render(file: string, edge: number) {
  try {
    return await asJpeg(await openPhoto(file), edge)
  } catch (error) {
    throw error instanceof Refusal ? error : damaged('photo')
  }
}

export async function writeThumb(picture: string, folder: string): Promise<string> {
  const thumb = path.join(folder, 'thumb.jpg')
  await writeFile(thumb, (await render(picture, THUMB_EDGE)).data)
  return thumb
}

export async function preparePhoto(source: string, folder: string): Promise<Prepared> {
  const { data, info } = await render(source, FULL_EDGE)
  const file = path.join(folder, 'full.jpg')
  await writeFile(file, data)
  const thumb = await writeThumb(file, folder)
  return { type: 'photo', file, thumb, width: info.width, height: info.height, durationS: null }
}
