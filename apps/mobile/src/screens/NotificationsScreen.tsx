import Bell from 'lucide-react-native/icons/bell'
import { NotificationRow } from '@/components/notifications/NotificationRow'
import { useReadOnSight } from '@/components/notifications/use-read-on-sight'
import { EmptyState, PagedList, Screen } from '@/components/ui'
import { useNotifications } from '@/hooks/api/notifications'
import { useNow } from '@/hooks/use-now'

export function NotificationsScreen() {
  const notifications = useNotifications()
  const fresh = useReadOnSight(notifications.unread)
  const now = useNow()
  return (
    <Screen scroll={false}>
      <PagedList
        query={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} isNew={fresh.has(item.id)} now={now} />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing new"
            help="Lost dogs near home, bookings and park alerts show up here."
          />
        }
      />
    </Screen>
  )
}
