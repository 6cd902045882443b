import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { useServerUnreachable } from '@/hooks/use-socket'
import { useOnline } from '@/services/online'
import { radius, space, themedStyles } from '@/theme'
import { Button, type ButtonProps } from './Button'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Stack } from './Layout'
import { Text } from './Text'

const TONES = {
  info: { shape: Info, ink: 'textSecondary' },
  success: { shape: CircleCheck, ink: 'greenText' },
  warning: { shape: TriangleAlert, ink: 'amberText' },
  danger: { shape: CircleAlert, ink: 'danger' },
} as const

interface Props {
  text: string
  title?: string
  tone?: keyof typeof TONES
  icon?: LucideIcon
  action?: ButtonProps
  onDismiss?: () => void
}

export function Notice({ text, title, tone = 'info', icon, action, onDismiss }: Props) {
  const styles = useStyles()
  const { shape, ink } = TONES[tone]
  const urgent = tone === 'danger'
  return (
    <View role={urgent ? 'alert' : 'status'} style={[styles.notice, urgent && styles.urgent]}>
      <Icon icon={icon ?? shape} color={ink} />
      <Stack grow gap="none" style={styles.words}>
        {!!title && (
          <Text variant="small" bold>
            {title}
          </Text>
        )}
        <Text variant="small">{text}</Text>
      </Stack>
      {action && <Button compact variant="outline" {...action} />}
      {onDismiss && <IconButton icon={X} label="Dismiss" onPress={onDismiss} />}
    </View>
  )
}

/** The full-width amber strip. */
export function Banner({ text, icon = WifiOff }: Pick<Props, 'text' | 'icon'>) {
  const styles = useStyles()
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={icon} size={16} color="onOffline" />
      <Text variant="small" bold color="onOffline">
        {text}
      </Text>
    </View>
  )
}

export function OfflineBanner({ text = 'Offline · data may be stale' }: { text?: string }) {
  const online = useOnline()
  const unreachable = useServerUnreachable()
  if (!online) return <Banner text={text} />
  return unreachable ? <Banner text="No answer from the server · data may be stale" /> : null
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tint,
  },
  urgent: { borderColor: colors.danger },
  words: { paddingVertical: 6 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: colors.offline,
  },
}))
