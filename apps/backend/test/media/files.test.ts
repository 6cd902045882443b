import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny'
import sharp from 'sharp'
import { afterEach, describe, expect, it } from 'vitest'
import { MAX_PHOTO_BYTES } from '@romp/shared'
import { demoClip } from '../../src/demo/clip'
import { ffmpegCommand, tryFfmpeg } from '../../src/services/media/ffmpeg'
import { smallPhoto, upload } from '../support/media'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const ada = await server.signUp('Ada')
const clip = await demoClip()
const hasFfmpeg = await tryFfmpeg(server.ctx, ['-version'])

const send = (file: Uint8Array) => upload(server, ada, { file })
const served = async (url: string | null) =>
  Buffer.from(await (await fetch(server.url + url)).arrayBuffer())
const refused = (file: Uint8Array, status: number, words: string) =>
  expect(send(file)).rejects.toMatchObject({
    status,
    message: expect.stringContaining(words) as unknown,
  })
const opened = (video: Uint8Array) => new Input({ formats: [MP4], source: new BufferSource(video) })

const LOCATION = '+38.1893-119.9558/'

/** The demo's clip as a phone held upright would save it, stretched to a length. */
async function phoneVideo(seconds: number): Promise<Buffer> {
  const track = await opened(clip.video).getPrimaryVideoTrack()
  const decoderConfig = await track?.getDecoderConfig()
  if (!track || !decoderConfig) throw new Error('The clip has no picture')
  const stretch = seconds / (await track.computeDuration())
  const source = new EncodedVideoPacketSource('avc')
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  })
  output.addVideoTrack(source, { rotation: 90 })
  output.setMetadataTags({ raw: { '©xyz': LOCATION } })
  await output.start()
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const times = { timestamp: packet.timestamp * stretch, duration: packet.duration * stretch }
    await source.add(packet.clone(times), { decoderConfig })
  }
  await output.finalize()
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0))
}

afterEach(async () => {
  ffmpegCommand.replace(server.ctx, 'ffmpeg')
  expect(await readdir(path.join(server.ctx.settings.DATA_DIR, 'media/scratch'))).toEqual([])
})

describe('a photo', () => {
  it('is turned upright and loses its location, at both sizes', async () => {
    const sideways = await sharp(await smallPhoto(3000, 1500))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 43/1 35/1' } })
      .toBuffer()
    const { url, thumbUrl } = await send(sideways)
    const [full, thumb] = [
      await sharp(await served(url)).metadata(),
      await sharp(await served(thumbUrl)).metadata(),
    ]
    expect([full.width, full.height, thumb.width, thumb.height]).toEqual([1024, 2048, 320, 640])
    expect([full.exif, full.xmp, thumb.exif, thumb.xmp].filter(Boolean)).toEqual([])
  })

  it('may be a HEIC', async () => {
    const heic = await readFile(new URL('two-colours.heic', import.meta.url))
    const { url, width, height } = await send(heic)
    const [red = 0, , blue = 0] = await sharp(await served(url))
      .raw()
      .toBuffer()
    expect([width, height, red > 200, blue < 50]).toEqual([128, 64, true, true])
    await refused(heic.subarray(0, -20), 415, 'damaged')
  })

  it('passes at 10 MB, and not a byte over', async () => {
    const photo = await smallPhoto()
    expect((await send(Buffer.concat([photo], MAX_PHOTO_BYTES))).type).toBe('photo')
    await refused(
      Buffer.concat([photo], MAX_PHOTO_BYTES + 1),
      413,
      'This photo is 10.1 MB. The limit is 10 MB.',
    )
  })

  it('is refused when it claims more pixels than a camera has', async () => {
    const photo = await smallPhoto()
    const frameHeader = photo.indexOf(Buffer.from([0xff, 0xc0]))
    photo.writeUInt16BE(9000, frameHeader + 5)
    photo.writeUInt16BE(9000, frameHeader + 7)
    await refused(photo, 413, 'megapixels')
  })

  it('is judged by its content, whatever it is called', async () => {
    await refused(
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      'not a photo',
    )
    await refused(Buffer.alloc(0), 415, 'not a photo')
    await refused(clip.frame.subarray(0, clip.frame.length / 2), 415, 'damaged or incomplete')
    expect((await send(clip.video)).type).toBe('video')
  })

  it('must come in the field `file`', async () => {
    await expect(upload(server, ada, { picture: clip.frame })).rejects.toMatchObject({
      status: 400,
    })
    await expect(ada.call('uploadMedia')).rejects.toMatchObject({ status: 400 })
  })
})

describe('a video', () => {
  it('keeps its rotation and length, loses its location, and is served in ranges', async () => {
    const original = await phoneVideo(60)
    const item = await send(original)
    expect(item).toMatchObject({ type: 'video', durationS: 60, width: 480, height: 640 })
    const whole = await served(item.url)
    expect([original.includes(LOCATION), whole.includes(LOCATION)]).toEqual([true, false])
    expect(await (await opened(whole).getPrimaryVideoTrack())?.getRotation()).toBe(90)

    const range = (range: string) => fetch(server.url + item.url, { headers: { range } })
    const part = await range('bytes=100-199')
    expect([part.status, part.headers.get('content-type')]).toEqual([206, 'video/mp4'])
    expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(100, 200))
    expect((await range(`bytes=${whole.length}-`)).status).toBe(416)
  })

  it('is refused when it is too long or cut short', async () => {
    await refused(await phoneVideo(61), 413, 'This video is 61 seconds long')
    for (const share of [0.02, 0.5, 0.999]) {
      await refused(clip.video.subarray(0, clip.video.length * share), 415, 'damaged or incomplete')
    }
  })

  it.runIf(hasFfmpeg)('gets an upright frame of its own from ffmpeg', async () => {
    const { thumbUrl } = await upload(server, ada, {
      file: await phoneVideo(3),
      frame: await smallPhoto(),
    })
    expect(await sharp(await served(thumbUrl)).metadata()).toMatchObject({
      width: 480,
      height: 640,
    })
  })

  it("takes the device's frame on a server without ffmpeg", async () => {
    ffmpegCommand.replace(server.ctx, 'not-installed-ffmpeg')
    const { thumbUrl } = await upload(server, ada, {
      file: clip.video,
      frame: await smallPhoto(64, 48),
    })
    expect(await sharp(await served(thumbUrl)).metadata()).toMatchObject({ width: 64, height: 48 })
    expect((await send(clip.video)).thumbUrl).toBeNull()
  })

  it('cannot be a profile photo', async () => {
    const { url: photoUrl } = await send(clip.video)
    await expect(ada.addDog('Rex', { photoUrl })).rejects.toThrow('Only a photo')
  })
})
