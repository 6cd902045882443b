const MEGABYTE = 1024 * 1024

export const MAX_PHOTO_BYTES = 10 * MEGABYTE
export const MAX_VIDEO_BYTES = 100 * MEGABYTE
export const MAX_VIDEO_SECONDS = 60

/** A thumbnail's longer side, in pixels. */
export const THUMB_EDGE = 640

export type MediaType = 'photo' | 'video'

export const MAX_MEDIA_BYTES: Record<MediaType, number> = {
  photo: MAX_PHOTO_BYTES,
  video: MAX_VIDEO_BYTES,
}

/** A camera that stops at 60 s writes a few frames more, so lengths are judged in whole seconds. */
export const wholeSeconds = (seconds: number) => Math.max(1, Math.round(seconds))

/** Why a file is over the limits, in words for its owner. A file at a limit passes. */
export function mediaFault(file: { type: MediaType; bytes: number; durationS?: number | null }) {
  const { type, bytes, durationS } = file
  const limit = MAX_MEDIA_BYTES[type]
  if (bytes > limit) {
    // Rounded up, so that a file just over the limit does not read as being at it.
    const size = Math.ceil((bytes / MEGABYTE) * 10) / 10
    return `This ${type} is ${size} MB. The limit is ${limit / MEGABYTE} MB.`
  }
  if (durationS && wholeSeconds(durationS) > MAX_VIDEO_SECONDS) {
    return `This video is ${wholeSeconds(durationS)} seconds long. The limit is ${MAX_VIDEO_SECONDS} seconds.`
  }
  return undefined
}

/** The small form of one of the server's files, under the same signature. Other URLs pass through. */
export const thumbUrlOf = (url: string) =>
  url.replace(/^(\/media\/[\da-f-]{36})\.(?:jpg|mp4)(?=\?|$)/, '$1.thumb.jpg')
