import { thumbUrlOf, type MediaItem } from '@romp/shared'
import type { UploadRow } from '../../db/schema/media'

type Named = Pick<UploadRow, 'id' | 'type'>

const MEDIA_URL =
  /^(?:https?:\/\/[^/]+)?\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(?:thumb\.jpg|jpg|mp4)(?:\?|$)/

export const fileName = ({ id, type }: Named) => `${id}.${type === 'video' ? 'mp4' : 'jpg'}`
export const thumbName = ({ id }: Named) => `${id}.thumb.jpg`

/** The upload that a URL names, whether it is signed or not. */
export const uploadIdOf = (url: string) => MEDIA_URL.exec(url)?.[1]

export function mediaItemOf(upload: UploadRow): MediaItem {
  const { type, bytes, durationS, width, height } = upload
  const url = `/media/${fileName(upload)}`
  const thumbUrl = upload.hasThumb ? thumbUrlOf(url) : null
  return { url, type, thumbUrl, bytes, durationS, width, height }
}
