import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import { Icon } from './Icon'
import { Stack } from './Layout'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  title: string
  subtitle?: string | null
  icon?: LucideIcon
  leading?: ReactNode
  /** Stands in place of the chevron, and is pressed with the row. */
  trailing?: ReactNode
  /** A control of its own, beside the part that is pressed. */
  action?: ReactNode
  danger?: boolean
  /** Shown under the subtitle. */
  children?: ReactNode
}

export function ListRow(props: Props) {
  const { title, subtitle, icon, leading, trailing, action, danger, children, ...press } = props
  const chevron = press.onPress && !action && <Icon icon={ChevronRight} color="textSecondary" />
  const content = (
    <>
      {icon ? <Icon icon={icon} color={danger ? 'danger' : 'textSecondary'} /> : leading}
      <Stack grow gap="none">
        <Text bold={!!leading} color={danger ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing === undefined ? chevron : trailing}
    </>
  )
  return (
    <View style={styles.row}>
      {press.onPress ? (
        <Touchable wide {...press} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View testID={press.testID} style={styles.main}>
          {content}
        </View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  action: { paddingRight: space.md },
})
