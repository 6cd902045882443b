import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, type ReactNode } from 'react'
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH, motion, radius, space, themedStyles } from '@/theme'
import { IconButton } from './IconButton'
import { KeyboardSafe } from './KeyboardSafe'
import { Row } from './Layout'
import { Text } from './Text'

const RISE = 240
const DISMISS_DRAG = 80
const SPRING = { ...motion.sheet, mass: 1, overshootClamping: true }
const PADDING = 20

export interface SheetFrameProps {
  title: string
  onClose: () => void
  children?: ReactNode
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode
  /** No side padding, for `ListRow`s. */
  flush?: boolean
}

export function SheetFrame(props: SheetFrameProps & { above?: ReactNode }) {
  const { title, onClose, children, footer, flush, above } = props
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const drop = useSharedValue(RISE)
  useEffect(() => {
    drop.set(withSpring(0, SPRING))
  }, [drop])
  const grabbedAt = useRef(0)
  const dragOf = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - grabbedAt.current)
  const settle = () => drop.set(withSpring(0, SPRING))
  const dragToClose: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => void (grabbedAt.current = nativeEvent.pageY),
    onResponderMove: (event) => drop.set(dragOf(event)),
    onResponderTerminate: settle,
    onResponderRelease: (event) => {
      settle()
      if (dragOf(event) > DISMISS_DRAG) onClose()
    },
  }
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }))

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardSafe>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, minHeight: insets.top + space.xl }}
        />
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + PADDING }, rise]}>
          <View {...dragToClose}>
            <View style={styles.handle} />
            <Row justify="space-between" style={styles.header}>
              <Text variant="title" role="heading" aria-level={2} selectable={false}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
            </Row>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={flush ? styles.rows : styles.content}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardSafe>
      {above}
    </Modal>
  )
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  header: { paddingLeft: PADDING, paddingRight: space.sm, paddingVertical: space.xs },
  content: { paddingHorizontal: PADDING, paddingVertical: 2, gap: space.lg },
  rows: { paddingHorizontal: PADDING - space.lg },
  footer: { paddingHorizontal: PADDING, paddingTop: space.lg, gap: space.sm },
}))
