import { MAX_MESSAGE_LENGTH, TYPING_EVERY_MS } from '@romp/shared'
import ImageIcon from 'lucide-react-native/icons/image'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useRef } from 'react'
import { TextInput } from 'react-native'
import { create } from 'zustand'
import { usePhotoPicker } from '@/components/media'
import { IconButton, Notice, Row } from '@/components/ui'
import { unsentMessages } from '@/hooks/api/chat-writes'
import { serverNow } from '@/services/clock'
import { lightHaptic } from '@/services/haptics'
import { keepFile } from '@/services/media'
import { socket } from '@/services/socket'
import { onSessionEnd } from '@/store/session'
import { radius, space, themedStyles, TOUCH_TARGET, typeScale, useTheme } from '@/theme'
import { useComposerInput } from './use-composer-input'

const MAX_INPUT_HEIGHT = 140

/** What was typed in each thread, so that leaving it loses nothing. */
const useDrafts = create<Record<string, string>>(() => ({}))
onSessionEnd(() => useDrafts.setState({}, true))

export function Composer({ threadId }: { threadId: string }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const draft = useDrafts((drafts) => drafts[threadId] ?? '')
  const inputProps = useComposerInput(draft, send)
  const typingToldAt = useRef(0)
  const picker = usePhotoPicker({
    onPicked: async ([file]) => unsentMessages.add({ threadId, photo: await keepFile(file) }),
  })

  function type(text: string) {
    useDrafts.setState({ [threadId]: text })
    if (text === '' || serverNow() - typingToldAt.current < TYPING_EVERY_MS) return
    typingToldAt.current = serverNow()
    socket.send({ type: 'typing', threadId })
  }

  function send() {
    // Read afresh, so that a double tap cannot send the same draft twice.
    const body = useDrafts.getState()[threadId]?.trim()
    if (!body) return
    type('')
    typingToldAt.current = 0
    lightHaptic()
    unsentMessages.add({ threadId, body })
  }

  return (
    <>
      {!!picker.error && <Notice tone="danger" text={picker.error} onDismiss={picker.clearError} />}
      <Row align="flex-end" gap="xs" style={styles.bar}>
        <IconButton icon={ImageIcon} label="Send a photo" color="link" onPress={picker.pick} />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textSecondary}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          onChangeText={type}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          variant="primary"
          disabled={draft.trim() === ''}
          onPress={send}
        />
      </Row>
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { marginLeft: -space.sm },
  input: {
    ...typeScale.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    marginRight: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.inputEdge,
    color: colors.text,
    backgroundColor: colors.card,
  },
}))
