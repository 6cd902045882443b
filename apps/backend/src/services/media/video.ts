import path from 'node:path'
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny'
import { wholeSeconds } from '@romp/shared'
import type { Context } from '../../context'
import { Refusal } from '../../errors'
import { tryFfmpeg } from './ffmpeg'
import { isCutShort } from './mp4-boxes'
import { writeThumb } from './photo'
import { damaged, requireWithinLimits, typeOf, type Incoming, type Prepared } from './prepared'
import { sizeOf } from './storage'

const BUFFER_BYTES = 1024 * 1024

async function reading<Result>(file: string, work: (input: Input) => Promise<Result>) {
  const source = new FilePathSource(file, { maxCacheSize: BUFFER_BYTES })
  const input = new Input({ formats: [MP4, QTFF], source })
  try {
    return await work(input)
  } catch (error) {
    // A failing disk is our fault, and not the file's.
    if (error instanceof Refusal || (error instanceof Error && 'syscall' in error)) throw error
    throw damaged('video')
  } finally {
    input.dispose()
  }
}

async function factsOf(input: Input) {
  const track = await input.getPrimaryVideoTrack()
  if (!track) throw damaged('video')
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationS: wholeSeconds(await track.computeDuration()),
  }
}

/** Copies the picture and sound to a new file, leaving behind the tags and tracks that hold a location. */
async function remux(input: Input, file: string): Promise<void> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new FilePathTarget(file, { chunkSize: BUFFER_BYTES }),
  })
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      showWarnings: false,
    })
    if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
      throw new Refusal(
        'unsupported_media',
        'This kind of video cannot be played. Use H.264 or HEVC.',
      )
    }
    await conversion.execute()
  } finally {
    if (output.state !== 'finalized') await output.cancel()
  }
}

/** Our own frame where ffmpeg is installed, and else the one that the device sent. */
async function thumbOf(ctx: Context, video: string, { folder, frame }: Incoming) {
  const taken = path.join(folder, 'frame.jpg')
  if (await tryFfmpeg(ctx, ['-f', 'mp4', '-i', video, '-frames:v', '1', '-q:v', '3', taken])) {
    return writeThumb(taken, folder).catch(() => undefined)
  }
  if (!frame || (await typeOf(frame)) !== 'photo') return undefined
  requireWithinLimits({ type: 'photo', bytes: await sizeOf(frame) })
  return writeThumb(frame, folder)
}

export async function prepareVideo(ctx: Context, incoming: Incoming): Promise<Prepared> {
  if (await isCutShort(incoming.file)) throw damaged('video')
  const file = path.join(incoming.folder, 'clean.mp4')
  await reading(incoming.file, async (input) => {
    requireWithinLimits({ type: 'video', bytes: 0, durationS: await input.computeDuration() })
    await remux(input, file)
  })
  const facts = await reading(file, factsOf)
  return { type: 'video', file, thumb: await thumbOf(ctx, file, incoming), ...facts }
}
