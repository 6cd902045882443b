import { invalidate } from '@/hooks/api'
import { useSocketEvent } from '@/hooks/use-socket'

export function ParkEffects() {
  useSocketEvent('checkins.changed', () => void invalidate('listMyCheckIns', 'listPastVisits'))
  // The quiet alert turns itself off as it goes out.
  useSocketEvent('notification', ({ notification }) => {
    if (notification.kind === 'park_quiet') void invalidate('listSavedParks')
  })
  return null
}
