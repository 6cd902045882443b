import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { radius, space, themedStyles } from '@/theme'
import { Button, type ButtonProps } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  icon: LucideIcon
  title: string
  help?: string
  action?: ButtonProps
}

export function EmptyState({ icon, title, help, action }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} size={28} color="link" />
      </View>
      <Text variant="title" center>
        {title}
      </Text>
      {!!help && (
        <Text color="textSecondary" center>
          {help}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  state: { alignItems: 'center', gap: space.sm, padding: space.xl },
  disc: { padding: 18, borderRadius: radius.pill, backgroundColor: colors.tint },
  action: { marginTop: space.sm },
}))
