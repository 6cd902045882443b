import type { Notification } from '@romp/shared'
import { View } from 'react-native'
import { Badge, Icon, ListRow, Text } from '@/components/ui'
import { formatAgo } from '@/lib/format'
import { radius, themedStyles } from '@/theme'
import { hasTarget, KIND_ICON, openNotification } from './kinds'

interface Props {
  notification: Notification
  isNew: boolean
  now: number
}

export function NotificationRow({ notification, isNew, now }: Props) {
  const styles = useStyles()
  const { kind, title, body, createdAt } = notification
  return (
    <ListRow
      leading={
        <View style={styles.disc}>
          <Icon icon={KIND_ICON[kind]} color="link" />
        </View>
      }
      title={title}
      subtitle={body}
      trailing={isNew ? <Badge tone="primary" label="New" /> : undefined}
      onPress={hasTarget(notification) ? () => openNotification(notification) : undefined}
    >
      <Text variant="caption" color="textSecondary">
        {formatAgo(createdAt, now)}
      </Text>
    </ListRow>
  )
}

const useStyles = themedStyles((colors) => ({
  disc: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.tint },
}))
