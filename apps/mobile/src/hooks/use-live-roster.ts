import { useFocusEffect } from '@react-navigation/native'
import type { Roster } from '@romp/shared'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { useSocketStatus } from '@/hooks/use-socket'
import { serverNow } from '@/services/clock'
import { watchPark, type ParkView } from '@/services/live-park'
import { useNow } from './use-now'

const NOT_YET: ParkView = { roster: null, isStale: false, asOf: null, error: null }

/** Takes a dog off at its 90 minutes by the server's clock, even when no event can come. */
function useUnexpired(roster: Roster | null): Roster | null {
  const [lastDeadline, setLastDeadline] = useState(0)
  const now = Math.max(useNow(), lastDeadline)
  const all = roster?.items
  const items = useMemo(
    () => all?.filter(({ endsAt }) => Date.parse(endsAt) > now) ?? [],
    [all, now],
  )
  const deadline = Math.min(...items.map(({ endsAt }) => Date.parse(endsAt)))
  useEffect(() => {
    if (deadline === Infinity) return undefined
    const timer = setTimeout(() => setLastDeadline(deadline), deadline - serverNow())
    return () => clearTimeout(timer)
  }, [deadline, now])
  return roster && { ...roster, items, count: roster.count - roster.items.length + items.length }
}

/** Who is at a park, kept live while this screen is in focus. It is never saved on the device. */
export function useLiveRoster(placeId: string) {
  const [view, setView] = useState(NOT_YET)
  const [attempt, setAttempt] = useState(0)
  useFocusEffect(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Retry starts the watch anew.
    useCallback(() => watchPark(placeId, setView), [placeId, attempt]),
  )
  return {
    ...view,
    roster: useUnexpired(view.roster),
    isOffline: useSocketStatus() === 'offline',
    retry: () => setAttempt(attempt + 1),
  }
}

export type RosterState = ReturnType<typeof useLiveRoster>
