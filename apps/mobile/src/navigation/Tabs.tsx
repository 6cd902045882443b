import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { HeaderTitle } from '@/components/shell/HeaderTitle'
import { HomeHeader } from '@/components/shell/HomeHeader'
import { TabBar } from '@/components/shell/TabBar'
import { space } from '@/theme'
import { profileTab } from './screens/account'
import { servicesTab } from './screens/bookings'
import { inboxTab } from './screens/chat'
import { mapTab } from './screens/map'
import { homeTab } from './screens/posts'
import type { Tab, TabParams } from './types'

const { Navigator, Screen } = createBottomTabNavigator<TabParams>()

const propsOf = ({ component, headerShown }: Tab) => ({ component, options: { headerShown } })

export function Tabs() {
  return (
    <Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerTitle: ({ children }) => <HeaderTitle title={children} />,
        headerTitleAlign: 'left',
        headerRightContainerStyle: { paddingRight: space.xs },
        ...(route.name === 'Home' && { headerRight: () => <HomeHeader /> }),
      })}
    >
      <Screen name="Home" {...propsOf(homeTab)} />
      <Screen name="Map" {...propsOf(mapTab)} />
      <Screen name="Services" {...propsOf(servicesTab)} />
      <Screen name="Inbox" {...propsOf(inboxTab)} />
      <Screen name="Profile" {...propsOf(profileTab)} />
    </Navigator>
  )
}
