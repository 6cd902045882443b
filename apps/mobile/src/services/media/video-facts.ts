import { SECOND, THUMB_EDGE } from '@romp/shared'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ImagePickerAsset } from 'expo-image-picker'
import { createVideoPlayer } from 'expo-video'

export const secondsOf = ({ duration }: ImagePickerAsset) => duration && duration / SECOND

/** Saves a frame as a JPEG, and gives its address. */
export async function takeFrame(uri: string): Promise<string | undefined> {
  const player = createVideoPlayer(null)
  try {
    await player.replaceAsync(uri)
    const size = { maxWidth: THUMB_EDGE, maxHeight: THUMB_EDGE }
    const [frame] = await player.generateThumbnailsAsync([0], size)
    if (!frame) return undefined
    const image = await ImageManipulator.manipulate(frame).renderAsync()
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri
  } finally {
    player.release()
  }
}
