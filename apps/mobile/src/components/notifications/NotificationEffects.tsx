import type { Notification } from '@romp/shared'
import { useEffect, useRef } from 'react'
import { toast } from '@/components/ui'
import { invalidate } from '@/hooks/api'
import { useNotifications } from '@/hooks/api/notifications'
import { navigationRef } from '@/navigation'
import { banners } from '@/services/banners'
import { isSuppressed, pushService } from '@/services/push'
import { KIND_ICON, openNotification } from './kinds'

const isListOpen = () => navigationRef.getCurrentRoute()?.name === 'Notifications'

function showInApp(notification: Notification, more = 0) {
  const { title, body, kind } = notification
  toast(more > 0 ? `${body}\nAnd ${more} more` : body, {
    title,
    icon: KIND_ICON[kind],
    onPress: () =>
      more > 0 ? navigationRef.navigate('Notifications') : openNotification(notification),
  })
}

async function announce(notification: Notification) {
  if (isSuppressed(notification)) return
  const shown = await banners.show(notification).catch(() => false)
  if (!shown) showInApp(notification)
}

/** Shows each notification once: as it arrives, or on the next open if it came while away. */
export function NotificationEffects() {
  const announced = useRef(new Set<string>())
  const { unread, isFetchedAfterMount } = useNotifications()

  useEffect(() => {
    pushService.register().catch(() => undefined)
    const stops = [
      pushService.onMessage((notification) => {
        announced.current.add(notification.id)
        void announce(notification)
        void invalidate('listNotifications')
      }),
      banners.onTap(openNotification),
      banners.clear,
    ]
    return () => stops.forEach((stop) => stop())
  }, [])

  useEffect(() => {
    // The saved list may hold some that have since been read on another device.
    if (!isFetchedAfterMount) return
    const missed = unread.filter(({ id }) => !announced.current.has(id))
    for (const { id } of missed) announced.current.add(id)
    const first = missed.find(({ kind }) => kind === 'lost_dog') ?? missed[0]
    if (first && !isListOpen()) showInApp(first, missed.length - 1)
  }, [unread, isFetchedAfterMount])

  return null
}
