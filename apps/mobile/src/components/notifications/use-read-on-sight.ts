import { useIsFocused } from '@react-navigation/native'
import type { Notification } from '@romp/shared'
import { useEffect, useState } from 'react'
import { markRead } from '@/hooks/api/notifications'

/** Marks what is on screen as read, and returns the ids that were new during this visit. */
export function useReadOnSight(unread: Notification[]): ReadonlySet<string> {
  const focused = useIsFocused()
  const [seen, setSeen] = useState(new Set<string>())
  useEffect(() => {
    const ids = unread.map(({ id }) => id).filter((id) => !seen.has(id))
    if (!focused || ids.length === 0) return
    setSeen(new Set([...seen, ...ids]))
    markRead(ids)
  }, [unread, seen, focused])
  return seen
}
