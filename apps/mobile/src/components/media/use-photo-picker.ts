import type { MediaType } from '@romp/shared'
import { useState } from 'react'
import type { PickedFile } from '@/services/media'
import { pickFiles } from '@/services/media/pick'
import { askSource } from './ask-source'

interface Options {
  /** Called with at least one file, each within the limits. */
  onPicked: (files: [PickedFile, ...PickedFile[]]) => unknown
  /** How many may be chosen at once. */
  limit?: number
}

/** Picks from the library or the camera. Show `error`: it says why a chosen file was left out. */
export function useMediaPicker({ onPicked, limit = 1 }: Options) {
  const [error, setError] = useState<string>()
  const pick = (...wanted: MediaType[]) =>
    askSource(wanted, (source, types) => {
      setError(undefined)
      void pickFiles(source, { types, limit }).then(({ files: [first, ...rest], fault }) => {
        setError(fault)
        if (first) onPicked([first, ...rest])
      })
    })
  return { pick, error, clearError: () => setError(undefined) }
}

export function usePhotoPicker(options: Options) {
  const picker = useMediaPicker(options)
  return { ...picker, pick: () => picker.pick('photo') }
}
