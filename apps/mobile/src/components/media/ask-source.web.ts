import type { MediaType } from '@romp/shared'
import type { Source } from '@/services/media/pick'

/** A browser's own file chooser offers the camera where there is one. */
export function askSource(types: MediaType[], open: (source: Source, types: MediaType[]) => void) {
  open('library', types)
}
