import Briefcase from 'lucide-react-native/icons/briefcase'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Crown from 'lucide-react-native/icons/crown'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Settings from 'lucide-react-native/icons/settings'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { MyCard } from '@/components/account/MyCard'
import { MyDogs } from '@/components/dogs/MyDogs'
import { ListRow, RowGroup, Screen } from '@/components/ui'
import { useAppNavigation } from '@/navigation'

const LINKS = [
  [
    { screen: 'Rescue', title: 'Lost and found dogs', icon: LifeBuoy },
    { screen: 'Assistant', title: 'Ask the assistant', icon: Sparkles },
  ],
  [
    { screen: 'Insights', title: 'Insights', icon: ChartColumn },
    { screen: 'Premium', title: 'Premium', icon: Crown },
  ],
  [
    { screen: 'MyBookings', title: 'My bookings', icon: CalendarCheck },
    { screen: 'ProviderMode', title: 'Provider mode', icon: Briefcase },
  ],
  [
    { screen: 'Support', title: 'Support', icon: CircleQuestionMark },
    { screen: 'Settings', title: 'Settings', icon: Settings },
  ],
] as const

export function ProfileScreen() {
  const navigation = useAppNavigation()
  return (
    <Screen>
      <MyCard />
      <MyDogs />
      {LINKS.map((group) => (
        <RowGroup key={group[0].screen}>
          {group.map(({ screen, title, icon }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={title}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  )
}
