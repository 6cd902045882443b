import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { use, useLayoutEffect, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space, themedStyles } from '@/theme'
import { KeyboardSafe } from './KeyboardSafe'
import { Row } from './Layout'
import { OfflineBanner } from './Notice'

interface Props {
  children: ReactNode
  /** Replaces the header's title. */
  title?: string
  /** Icon buttons at the right of the header. */
  actions?: ReactNode
  /** False for a list or a map, which scrolls by itself and gets no gutter. */
  scroll?: boolean
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** Other words for the offline banner, or false for none. */
  offline?: string | false
  /** For a screen whose header is hidden: keeps clear of the status bar. */
  headless?: boolean
}

export function Screen(props: Props) {
  const { children, title, actions, scroll = true, footer, offline, headless } = props
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const inTabs = use(BottomTabBarHeightContext) !== undefined

  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title })
  }, [navigation, title])
  useLayoutEffect(() => {
    if (actions === undefined) return
    navigation.setOptions({ headerRight: () => <Row gap="none">{actions}</Row> })
  }, [navigation, actions])

  const clear = { paddingTop: headless ? insets.top : 0, paddingBottom: inTabs ? 0 : insets.bottom }
  return (
    <View style={[styles.page, clear]}>
      {offline !== false && <OfflineBanner text={offline} />}
      <KeyboardSafe>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardSafe>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}))
