import { thumbUrlOf } from '@romp/shared'
import { View } from 'react-native'
import { PickedPicture } from '@/components/media'
import { Button, Picture, Row, Text } from '@/components/ui'
import { outbox } from '@/store/outbox'
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme'
import type { ChatLine } from './chat-lines'

function Footnote({ line: { state, photo, message, clientId } }: { line: ChatLine }) {
  if (state === 'failed') {
    return (
      <Row role="alert">
        <Text variant="small" bold color="link">
          Not sent
        </Text>
        <Button compact variant="outline" label="Retry" onPress={() => outbox.retry(clientId)} />
      </Row>
    )
  }
  const sending = photo ? 'Sending photo…' : 'Sending…'
  const words = state === 'sending' ? sending : message?.editedAt && !message.deletedAt && 'Edited'
  return words ? (
    <Text variant="caption" color="textSecondary">
      {words}
    </Text>
  ) : null
}

export function Bubble({ line }: { line: ChatLine }) {
  const styles = useStyles()
  const { isMine, body, photo, message, state } = line
  const shape = [styles.bubble, isMine ? styles.mine : styles.theirs]
  return (
    <View style={[styles.stack, isMine && styles.right]}>
      {message?.deletedAt ? (
        <View style={[shape, styles.deleted]}>
          <Text color="textSecondary" style={styles.words}>
            Message deleted
          </Text>
        </View>
      ) : (
        <View testID={isMine ? 'bubble-mine' : 'bubble-theirs'} style={shape}>
          {photo && <PickedPicture file={photo} style={styles.photo} />}
          {!!message?.photoUrl && (
            <Picture url={thumbUrlOf(message.photoUrl)} alt="Photo" style={styles.photo} />
          )}
          {!!body && (
            <Text color={isMine ? 'onPrimary' : 'text'} style={styles.words}>
              {body}
            </Text>
          )}
        </View>
      )}
      {state === 'failed' && !!line.error && (
        <Text variant="caption" color="textSecondary">
          {line.error}
        </Text>
      )}
      <Footnote line={line} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  stack: { alignItems: 'flex-start', gap: 2 },
  right: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    overflow: 'hidden',
    borderRadius: radius.xl,
  },
  mine: { backgroundColor: colors.primary, borderBottomRightRadius: radius.sm },
  theirs: { backgroundColor: colors.incomingBubble, borderBottomLeftRadius: radius.sm },
  deleted: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.hairline },
  words: { paddingHorizontal: space.md, paddingVertical: 10 },
  photo: { width: 220, maxWidth: '100%', aspectRatio: 1 },
}))
