import { parkPreferences, placeId, type ParkPreferences } from '@romp/shared'
import { z } from 'zod'
import { toastError } from '@/components/ui/overlays'
import { request } from '@/services/http'
import { defineWrite } from '@/store/outbox'
import { invalidate } from './keys'
import { useRoute } from './route'

const NONE_ON: ParkPreferences = { favourite: false, alertWhenQuiet: false, alertOnFriend: false }

const changes = defineWrite({
  kind: 'save park',
  payload: z.object({ placeId, change: parkPreferences.partial() }),
  lane: () => 'saved parks',
  async send({ placeId, change }, { signal }) {
    await request('savePark', { params: { id: placeId }, body: change }, { signal })
    await invalidate('listSavedParks')
  },
  onRefused: toastError,
})

export const useSavedParks = () => useRoute('listSavedParks', {}, { persist: true })

/** A park's favourite mark and alerts. A change shows at once, and waits for a connection. */
export function useParkPreferences(id: string) {
  const saved = useSavedParks().data?.items.find(({ place }) => place.id === id)
  const unsent = changes.useUnsent((write) => write.placeId === id)
  return {
    preferences: unsent.reduce<ParkPreferences>(
      (all, { payload }) => ({ ...all, ...payload.change }),
      saved ?? NONE_ON,
    ),
    change: (change: Partial<ParkPreferences>) => changes.add({ placeId: id, change }),
  }
}
