import { MAX_VIDEO_SECONDS, mediaFault, type MediaType } from '@romp/shared'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker'
import { deviceFiles } from './device-files'
import type { PickedFile } from './picked-file'
import { secondsOf, takeFrame } from './video-facts'

export type Source = 'library' | 'camera'

export interface Wanted {
  types: MediaType[]
  limit: number
}

interface Picked {
  files: PickedFile[]
  /** Why something that was chosen is not among the files. */
  fault?: string
}

const PICKER_TYPE = { photo: 'images', video: 'videos' } as const

async function admit(asset: ImagePickerAsset): Promise<PickedFile | string> {
  const { uri } = asset
  const type = asset.type === 'video' ? 'video' : 'photo'
  const bytes = await deviceFiles.sizeOf(uri)
  const fault = mediaFault({ type, bytes, durationS: secondsOf(asset) })
  if (fault) return fault
  const frameUri = type === 'video' ? await takeFrame(uri).catch(() => undefined) : undefined
  return { uri, type, bytes, frameUri }
}

async function choose(source: Source, { types, limit }: Wanted): Promise<Picked> {
  const options: ImagePickerOptions = {
    mediaTypes: types.map((type) => PICKER_TYPE[type]),
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // iPhones record HEVC, which many Android phones and browsers cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { files: [], fault: 'Allow the camera in your phone’s settings, then try again.' }
  }
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ ...options, videoMaxDuration: MAX_VIDEO_SECONDS })
    : launchImageLibraryAsync(options))
  const picked: Picked = { files: [] }
  for (const asset of assets ?? []) {
    const admitted =
      picked.files.length < limit ? await admit(asset) : `There was room for only ${limit}.`
    if (typeof admitted === 'string') picked.fault ??= admitted
    else picked.files.push(admitted)
  }
  return picked
}

/** Opens the system's picker, and checks each file against the limits before anything is sent. */
export const pickFiles = (source: Source, wanted: Wanted): Promise<Picked> =>
  choose(source, wanted).catch(() => ({
    files: [],
    fault: `This could not be opened. Choose another ${wanted.types.join(' or ')}.`,
  }))
