import Bell from 'lucide-react-native/icons/bell'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Search from 'lucide-react-native/icons/search'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { IconButton, Row } from '@/components/ui'
import { useNotifications } from '@/hooks/api/notifications'
import { useAppNavigation } from '@/navigation'

export function HomeHeader() {
  const navigation = useAppNavigation()
  const unread = useNotifications().unreadCount
  return (
    <Row gap="none">
      <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon={LifeBuoy}
        label="Rescue hub"
        onPress={() => navigation.navigate('Rescue')}
      />
      <IconButton
        icon={Sparkles}
        label="Assistant"
        onPress={() => navigation.navigate('Assistant')}
      />
      <IconButton
        icon={Bell}
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        count={unread}
        onPress={() => navigation.navigate('Notifications')}
      />
    </Row>
  )
}
