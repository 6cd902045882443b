import { SECOND, THUMB_EDGE } from '@romp/shared'
import type { ImagePickerAsset } from 'expo-image-picker'

/** A browser that lacks the codec may never answer. */
const PATIENCE_MS = 5 * SECOND

/** A browser reports a recording that states no length as endless. */
export const secondsOf = ({ duration }: ImagePickerAsset) =>
  Number.isFinite(duration) ? duration : undefined

/** Draws a frame to a JPEG, and gives its address. */
export async function takeFrame(uri: string): Promise<string | undefined> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true })
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = () => (video.currentTime = 0.01)
    video.onseeked = resolve
    video.onerror = reject
    video.src = uri
    setTimeout(reject, PATIENCE_MS)
  })
  const scale = Math.min(1, THUMB_EDGE / Math.max(video.videoWidth, video.videoHeight))
  const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale)
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height)
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }))
}
