import { fileTypeFromFile } from 'file-type'
import { mediaFault, type MediaType } from '@romp/shared'
import { Refusal } from '../../errors'

/** Files in a scratch folder, as they were sent. */
export interface Incoming {
  folder: string
  file: string
  frame?: string
}

/** A file in a scratch folder that is fit to serve: upright, and without its location. */
export interface Prepared {
  type: MediaType
  file: string
  thumb: string | undefined
  width: number
  height: number
  durationS: number | null
}

const FORMATS: Record<MediaType, string[]> = {
  photo: ['jpg', 'png', 'apng', 'webp', 'gif', 'heic', 'avif'],
  video: ['mp4', 'mov', 'm4v', '3gp'],
}

/** Judged by content: a file's name and its stated type are only what the sender says. */
export async function typeOf(file: string): Promise<MediaType> {
  const format = (await fileTypeFromFile(file).catch(() => undefined))?.ext ?? ''
  if (FORMATS.photo.includes(format)) return 'photo'
  if (FORMATS.video.includes(format)) return 'video'
  throw new Refusal(
    'unsupported_media',
    'This is not a photo or video that we can read. Use JPEG, PNG, HEIC, WebP, MP4 or MOV.',
  )
}

export function requireWithinLimits(file: Parameters<typeof mediaFault>[0]): void {
  const fault = mediaFault(file)
  if (fault) throw new Refusal('too_large', fault)
}

export const damaged = (type: MediaType) =>
  new Refusal('unsupported_media', `This ${type} is damaged or incomplete. Choose another.`)
