import X from 'lucide-react-native/icons/x'
import { useEffect, type ReactNode } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH, motion, radius, space, themedStyles } from '@/theme'
import { IconButton } from './IconButton'
import { KeyboardSafe } from './KeyboardSafe'
import { Row } from './Layout'
import { Text } from './Text'

const RISE = 240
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
    drop.set(withSpring(0, { ...motion.sheet, mass: 1, overshootClamping: true }))
  }, [drop])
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
          <View style={styles.handle} />
          <Row justify="space-between" style={styles.header}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
          </Row>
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
