import { notificationTarget, type Notification, type NotificationKind } from '@romp/shared'
import type { LucideIcon } from 'lucide-react-native'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Siren from 'lucide-react-native/icons/siren'
import Trees from 'lucide-react-native/icons/trees'
import { markRead } from '@/hooks/api/notifications'
import { navigationRef } from '@/navigation'

export const KIND_ICON: Record<NotificationKind, LucideIcon> = {
  lost_dog: Siren,
  message: MessageCircle,
  booking: CalendarCheck,
  park_quiet: Trees,
  friend_arrived: PawPrint,
  support: CircleQuestionMark,
}

export const hasTarget = (notification: Notification) =>
  Object.keys(notificationTarget.parse(notification)).length > 0

export function openNotification(notification: Notification) {
  const { reportId, threadId, bookingId, placeId, ticketId } = notification
  if (!notification.read) markRead([notification.id])
  if (reportId) navigationRef.navigate('LostReport', { reportId })
  else if (threadId) navigationRef.navigate('Chat', { threadId })
  else if (bookingId) navigationRef.navigate('BookingStatus', { bookingId })
  else if (placeId) navigationRef.navigate('ParkDetail', { placeId })
  else if (ticketId) navigationRef.navigate('Support')
  else navigationRef.navigate('Notifications')
}
