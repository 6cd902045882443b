import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { markRead, useNotifications } from '@/hooks/api/notifications'
import { suppressBanners } from '@/services/push'

/** While a booking is on screen its notices are old news, and a banner would only cover it. */
export function useNoticesSeen(bookingId: string) {
  const isFocused = useIsFocused()
  const { unread } = useNotifications()

  useEffect(() => {
    if (isFocused) return suppressBanners((notice) => notice.bookingId === bookingId)
  }, [isFocused, bookingId])
  useEffect(() => {
    if (!isFocused) return
    markRead(unread.filter((notice) => notice.bookingId === bookingId).map(({ id }) => id))
  }, [isFocused, bookingId, unread])
}
