import type { MediaItem } from '@romp/shared'
import { request } from '../http'
import { deviceFiles } from './device-files'
import { currentUri } from './kept-files'
import type { PickedFile } from './picked-file'

interface Options {
  signal?: AbortSignal
  /** Told the share that has gone, from 0 to 1. */
  onProgress?: (share: number) => void
}

async function formOf({ uri, frameUri, type }: PickedFile): Promise<FormData> {
  const form = new FormData()
  try {
    await deviceFiles.appendTo(form, 'file', await currentUri(uri))
    if (frameUri) await deviceFiles.appendTo(form, 'frame', await currentUri(frameUri))
  } catch (cause) {
    throw new Error(`This ${type} is no longer on this device. Add it again.`, { cause })
  }
  return form
}

/** Gives the `url` to attach. It throws an `ApiError`, or a plain Error once aborted. */
export const uploadFile = async (file: PickedFile, options: Options = {}): Promise<MediaItem> =>
  request('uploadMedia', {}, { ...options, form: await formOf(file) })
