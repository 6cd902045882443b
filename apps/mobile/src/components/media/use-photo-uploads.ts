import { useEffect, useRef, useState } from 'react'
import { messageOf } from '@/services/api-error'
import { uploadFile, type PickedFile } from '@/services/media'
import { usePhotoPicker } from './use-photo-picker'

interface Options {
  limit: number
  onUploaded: (url: string) => void
  onBusy?: (busy: boolean) => void
}

/** Picks photos and uploads them at once, in order. `pending` holds those not yet up. */
export function usePhotoUploads(options: Options) {
  const [pending, setPending] = useState<PickedFile[]>([])
  const [progress, setProgress] = useState(0)
  const [failure, setFailure] = useState<string>()
  const flight = useRef<AbortController>(undefined)
  // An upload ends many renders after it began, and must report to the form as it is by then.
  const latest = useRef(options)
  useEffect(() => {
    latest.current = options
  })
  useEffect(() => () => flight.current?.abort(), [])

  async function send(files: PickedFile[]) {
    flight.current = new AbortController()
    const { signal } = flight.current
    setFailure(undefined)
    latest.current.onBusy?.(true)
    for (const [index, file] of files.entries()) {
      setPending(files.slice(index))
      setProgress(0)
      try {
        const { url } = await uploadFile(file, { signal, onProgress: setProgress })
        latest.current.onUploaded(url)
      } catch (error) {
        if (signal.aborted) break
        setFailure(messageOf(error))
      }
    }
    setPending([])
    latest.current.onBusy?.(false)
  }

  const { pick, error } = usePhotoPicker({ limit: options.limit, onPicked: send })
  const cancel = () => flight.current?.abort()
  return { pick, cancel, pending, progress, error: error ?? failure }
}
