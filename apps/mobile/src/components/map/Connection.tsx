import { View } from 'react-native'
import { Row, Text } from '@/components/ui'
import { radius, themedStyles } from '@/theme'

interface Props {
  live: boolean
  offline: boolean
  /** Whether counts came before, which makes the wait a reconnection. */
  hadCounts: boolean
  detail?: string | false
}

/** Whether the counts beside it can be trusted: a dot, a word, and perhaps their age. */
export function Connection({ live, offline, hadCounts, detail }: Props) {
  const styles = useStyles()
  const waiting = hadCounts ? 'Reconnecting' : 'Connecting'
  return (
    <Row gap="xs">
      <View style={[styles.dot, live ? styles.live : styles.cutOff]} />
      <Text variant="small" bold color={live ? 'greenText' : 'amberText'} style={styles.word}>
        {live ? 'Live' : offline ? 'Offline' : waiting}
      </Text>
      {!!detail && (
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          · {detail}
        </Text>
      )}
    </Row>
  )
}

const useStyles = themedStyles((colors) => ({
  word: { flexShrink: 0 },
  dot: { width: 9, height: 9, marginRight: 2, borderRadius: radius.pill },
  live: { backgroundColor: colors.greenDot },
  cutOff: { borderWidth: 2, borderColor: colors.amberDot },
}))
