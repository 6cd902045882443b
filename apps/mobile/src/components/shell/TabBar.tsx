import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import CircleUser from 'lucide-react-native/icons/circle-user'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import House from 'lucide-react-native/icons/house'
import Map from 'lucide-react-native/icons/map'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { View } from 'react-native'
import { VisitBar } from '@/components/parks/VisitBar'
import { CountBadge, Icon, Text, Touchable } from '@/components/ui'
import { useUnreadCount } from '@/hooks/use-unread-count'
import { lightHaptic } from '@/services/haptics'
import { themedStyles } from '@/theme'

const ICONS: Record<string, LucideIcon> = {
  Home: House,
  Map,
  Services: HeartHandshake,
  Inbox: MessageCircle,
  Profile: CircleUser,
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  const unread = useUnreadCount()

  function open(name: string, key: string) {
    lightHaptic()
    const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
    if (!press.defaultPrevented) navigation.navigate(name)
  }

  return (
    <View>
      <VisitBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ name, key }, index) => {
          const selected = index === state.index
          const ink = selected ? 'link' : 'textSecondary'
          const count = name === 'Inbox' ? unread : 0
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? `${name}, ${count} unread` : name}
              onPress={() => open(name, key)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon icon={ICONS[name] ?? House} size={22} color={ink} />
              </View>
              <Text variant="tab" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
              <View style={styles.count}>
                <CountBadge count={count} />
              </View>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: 60, alignItems: 'center', gap: 2 },
  icon: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 15 },
  selected: { backgroundColor: colors.tint },
  count: { position: 'absolute', top: 4, left: '55%' },
}))
