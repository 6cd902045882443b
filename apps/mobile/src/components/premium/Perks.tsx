import {
  CHARTER_COUNT,
  FOUNDER_COUNT,
  QUESTIONS_A_DAY,
  type SubscriptionStatus,
} from '@romp/shared'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Medal from 'lucide-react-native/icons/medal'
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { ListRow, RowGroup } from '@/components/ui'
import { useAppNavigation } from '@/navigation'

export function Perks({ status }: { status: SubscriptionStatus }) {
  const navigation = useAppNavigation()
  const opens = (screen: 'Insights' | 'Support' | 'Assistant') =>
    status.isPremium ? () => navigation.navigate(screen) : undefined
  return (
    <RowGroup>
      <ListRow icon={MegaphoneOff} title="No ads" subtitle="Only dogs in your feed" />
      <ListRow
        icon={CalendarCheck}
        title="Priority booking"
        subtitle="Sitters and trainers see your request first"
      />
      <ListRow
        icon={ChartColumn}
        title="Insights"
        subtitle="Weekly visits, minutes and top parks"
        onPress={opens('Insights')}
      />
      <ListRow
        icon={LifeBuoy}
        title="Priority support"
        subtitle="Your messages go to the front of the line"
        onPress={opens('Support')}
      />
      <ListRow
        icon={Sparkles}
        title={`${QUESTIONS_A_DAY.premium} questions a day`}
        subtitle={`For the assistant, up from ${QUESTIONS_A_DAY.free}`}
        onPress={opens('Assistant')}
      />
      {(status.foundersLeft > 0 || status.founderNo !== null) && (
        <ListRow
          icon={Medal}
          title="Founder badge"
          subtitle={`Yours for good. The first ${FOUNDER_COUNT.toLocaleString()} subscribers get a number, and the first ${CHARTER_COUNT} are Charter Founders.`}
        />
      )}
    </RowGroup>
  )
}
