import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { ListRow, RowGroup } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { useBookingCounts } from '@/hooks/api/bookings'
import { useMyProvider } from '@/hooks/api/providers'
import { plural } from '@/lib/format'
import { useAppNavigation } from '@/navigation'

export function ServiceLinks() {
  const navigation = useAppNavigation()
  const isProvider = !!useMyProvider().data?.profile
  const counts = useBookingCounts()
  const waiting = useRoute('listBookingRequests', { query: { limit: 1 } }, { enabled: isProvider })
    .data?.total
  const open = [
    counts?.upcoming && `${counts.upcoming} upcoming`,
    counts?.pending && `${counts.pending} pending`,
  ]
  const invitation = isProvider ? null : 'Offer sitting or training'
  return (
    <RowGroup>
      <ListRow
        icon={CalendarCheck}
        title="My bookings"
        subtitle={open.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('MyBookings')}
      />
      <ListRow
        icon={BriefcaseBusiness}
        title="Provider mode"
        subtitle={waiting ? `${plural(waiting, 'request')} waiting` : invitation}
        onPress={() => navigation.navigate('ProviderMode')}
      />
    </RowGroup>
  )
}
