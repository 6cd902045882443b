import { Chat, defaultTheme, type MessageType } from '@flyerhq/react-native-chat-ui'
import { isSameDay } from 'date-fns'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, type NativeScrollEvent } from 'react-native'
import { formatDate, formatTime } from '@/lib/format'
import { serverNow } from '@/services/clock'
import { space, typeScale, useTheme } from '@/theme'
import { Bubble } from './Bubble'
import type { ChatLine } from './chat-lines'

const ME = { id: 'me' }
const PEER = { id: 'peer' }

/** The composer stands in the screen's footer: the library's own knows only the iOS keyboard. */
const noComposer = () => null

const momentOf = (time: number) =>
  `${isSameDay(time, serverNow()) ? 'Today' : formatDate(time)} · ${formatTime(time)}`

/** Within a screen of the oldest message. The list is inverted, so that is its far end. */
const isNearTop = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y < 2 * layoutMeasurement.height

function useChatTheme() {
  const { colors } = useTheme()
  return useMemo(
    () => ({
      ...defaultTheme,
      colors: { ...defaultTheme.colors, background: colors.page, primary: colors.primary },
      fonts: {
        ...defaultTheme.fonts,
        dateDividerTextStyle: {
          ...typeScale.caption,
          color: colors.textSecondary,
          // Takes back part of the library's fixed margin.
          marginBottom: -space.lg,
        },
      },
    }),
    [colors],
  )
}

interface Props {
  lines: ChatLine[]
  /** Stands above the oldest loaded message. */
  top: ReactElement | null
  onTopReached: () => void
  onPress: (line: ChatLine) => void
  onLongPress: (line: ChatLine) => void
}

/** The only place that knows the chat library. It lays out the list, and we draw each bubble. */
export function MessageList({ lines, top, onTopReached, onPress, onLongPress }: Props) {
  const byKey = new Map(lines.map((line) => [line.key, line]))
  const messages = lines.map(({ key, isMine, createdAt }): MessageType.Custom => ({
    type: 'custom',
    id: key,
    author: isMine ? ME : PEER,
    createdAt,
  }))
  function withLine<Result>({ id }: { id: string }, act: (line: ChatLine) => Result) {
    const line = byKey.get(id)
    return line && act(line)
  }
  return (
    <Chat
      user={ME}
      messages={messages}
      theme={useChatTheme()}
      disableImageGallery
      customBottomComponent={noComposer}
      customDateHeaderText={momentOf}
      renderBubble={({ message }) => withLine(message, (line) => <Bubble line={line} />)}
      onSendPress={noComposer}
      onMessagePress={(message) => withLine(message, onPress)}
      onMessageLongPress={(message) => withLine(message, onLongPress)}
      flatListProps={{
        contentContainerStyle: styles.content,
        ListFooterComponent: top,
        // The library's `onEndReached` ignores a fling that lands right at the end.
        onScroll: ({ nativeEvent }) => isNearTop(nativeEvent) && onTopReached(),
        initialNumToRender: 16,
        keyboardShouldPersistTaps: 'handled',
      }}
    />
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
