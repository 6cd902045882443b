import { z } from 'zod'
import { create } from 'zustand'
import type { Attempt } from '@/store/write-queue'
import { ApiError } from '../api-error'
import { pickedFile } from './picked-file'
import { uploadFile } from './upload'

/** A file in an unsent write. Once it has a `url`, a retry does not upload it again. */
export const outgoingFile = pickedFile.extend({ url: z.string().optional() })

export type OutgoingFile = z.output<typeof outgoingFile>

const useShares = create<Record<string, number | undefined>>(() => ({}))

/** How much of a write's files has gone up, from 0 to 1, while they are going. */
export const useUploadShare = (writeId: string) => useShares((shares) => shares[writeId])

const bytesOf = (files: OutgoingFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0)

/** Uploads an unsent write's files in order, and then hands their URLs to `attach`. */
export async function sendWithFiles<Payload extends { media: OutgoingFile[] }, Result>(
  payload: Payload,
  { clientId, signal, save }: Attempt<Payload>,
  attach: (urls: string[]) => Promise<Result>,
): Promise<Result> {
  const media = [...payload.media]
  try {
    for (const [index, file] of media.entries()) {
      if (file.url) continue
      const before = bytesOf(media.slice(0, index))
      const onProgress = (share: number) =>
        useShares.setState({ [clientId]: (before + share * file.bytes) / bytesOf(media) })
      onProgress(0)
      media[index] = { ...file, url: (await uploadFile(file, { signal, onProgress })).url }
      await save({ ...payload, media: [...media] })
    }
    return await attach(media.flatMap(({ url }) => url ?? []))
  } catch (error) {
    // The server has swept uploads that waited too long, so Retry must send the files again.
    if (error instanceof ApiError && error.context.reason === 'upload_missing') {
      await save({ ...payload, media: media.map((file) => ({ ...file, url: undefined })) })
    }
    throw error
  } finally {
    useShares.setState({ [clientId]: undefined })
  }
}
