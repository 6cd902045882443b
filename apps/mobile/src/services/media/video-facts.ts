import { SECOND, THUMB_EDGE } from '@romp/shared'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ImagePickerAsset } from 'expo-image-picker'
import { createVideoPlayer } from 'expo-video'

const LOAD_WAIT_MS = SECOND / 2

export const secondsOf = ({ duration }: ImagePickerAsset) => duration && duration / SECOND

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms))

/** Saves a frame as a JPEG, and gives its address. */
export async function takeFrame(uri: string): Promise<string | undefined> {
  const player = createVideoPlayer(null)
  try {
    await player.replaceAsync(uri)
    const size = { maxWidth: THUMB_EDGE, maxHeight: THUMB_EDGE }
    const firstFrame = async () => (await player.generateThumbnailsAsync([0], size))[0]
    // iOS hands the file to the player just after `replaceAsync` ends, and has no frames until then.
    const frame = (await firstFrame()) ?? (await pause(LOAD_WAIT_MS).then(firstFrame))
    if (!frame) return undefined
    const image = await ImageManipulator.manipulate(frame).renderAsync()
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri
  } finally {
    player.release()
  }
}
