import { SECOND } from '@romp/shared'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH, radius, space, themedStyles } from '@/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Stack } from './Layout'
import { useOverlays, type Toast } from './overlays'
import { Text } from './Text'
import { Touchable } from './Touchable'

const BRIEF_MS = 3.5 * SECOND
const LONG_MS = 7 * SECOND
const BELOW_HEADER = 72

const dismiss = () => useOverlays.setState({ toast: undefined })

export function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { title, text, danger, onPress } = toast
  const icon = danger ? CircleAlert : toast.icon

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([toast.title, toast.text].filter(Boolean).join('. '))
    const timer = setTimeout(dismiss, toast.danger || toast.onPress ? LONG_MS : BRIEF_MS)
    return () => clearTimeout(timer)
  }, [toast])

  const content = (
    <>
      {icon && <Icon icon={icon} color="page" />}
      <Stack grow gap="none">
        {!!title && (
          <Text variant="small" bold color="page" numberOfLines={1}>
            {title}
          </Text>
        )}
        <Text variant="small" color="page" numberOfLines={4}>
          {text}
        </Text>
      </Stack>
    </>
  )
  const open = () => {
    dismiss()
    onPress?.()
  }
  return (
    <View
      role="alert"
      style={[styles.place, !onPress && styles.inert, { top: insets.top + BELOW_HEADER }]}
    >
      {onPress ? (
        <View style={styles.toast}>
          <Touchable wide onPress={open} style={styles.link}>
            {content}
          </Touchable>
          <IconButton
            icon={X}
            label="Close this banner"
            color="page"
            onPress={dismiss}
            style={styles.close}
          />
        </View>
      ) : (
        <View style={styles.toast}>{content}</View>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  close: { marginHorizontal: -space.md },
  inert: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
}))
