import Sparkles from 'lucide-react-native/icons/sparkles'
import { useRef } from 'react'
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native'
import { Button, EmptyState, Notice, QueryView, Skeleton, Stack } from '@/components/ui'
import { hasCode, messageOf } from '@/services/api-error'
import { useOnline } from '@/services/online'
import { space } from '@/theme'
import { AnswerCard, QuestionBubble } from './Bubbles'
import type { Conversation } from './use-conversation'

const STARTERS = [
  'How much exercise is enough?',
  'How do I teach recall?',
  'Which foods are poisonous?',
]

function Welcome({ dogName, ask }: { dogName?: string; ask: (text: string) => void }) {
  const online = useOnline()
  return (
    <Stack gap="sm">
      <EmptyState
        icon={Sparkles}
        title={dogName ? `Ask about ${dogName}` : 'Ask about dogs'}
        help={
          dogName
            ? 'Care, training or breeds. Answers fit their age, breed and recent activity.'
            : 'Care, training or breeds.'
        }
      />
      {STARTERS.map((text) => (
        <Button
          key={text}
          variant="tinted"
          label={text}
          disabled={!online}
          onPress={() => ask(text)}
        />
      ))}
    </Stack>
  )
}

function LatestReply({ answer, error, retry }: NonNullable<Conversation['latest']>) {
  if (answer) return <AnswerCard {...answer} />
  if (error) {
    const text = hasCode(error, 'network') ? 'Assistant needs a connection' : messageOf(error)
    return <Notice tone="warning" text={text} action={{ label: 'Retry', onPress: retry }} />
  }
  return (
    <Stack role="progressbar" aria-label="Answering" accessible>
      <Skeleton height={96} />
    </Stack>
  )
}

export function Transcript({
  conversation,
  dogName,
}: {
  conversation: Conversation
  dogName?: string
}) {
  const { history, latest, ask } = conversation
  const scroller = useRef<ScrollView>(null)
  const messages = [...(history.items ?? [])].reverse()
  const lastQuestion = latest ? undefined : history.items?.find(({ role }) => role === 'user')
  const shownQuestion = useRef<unknown>(undefined)

  // To the question and not the end, so that a long answer is read from its first line.
  const scrollOnceTo =
    (key: string) =>
    ({ nativeEvent }: LayoutChangeEvent) => {
      if (shownQuestion.current === key) return
      shownQuestion.current = key
      scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.sm, animated: false })
    }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      role="log"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {history.hasNextPage && (
        <Button
          variant="ghost"
          label="Show earlier"
          busy={history.isFetchingNextPage}
          onPress={() => void history.fetchNextPage()}
        />
      )}
      {!latest && messages.length === 0 && (
        <QueryView query={history}>{() => <Welcome dogName={dogName} ask={ask} />}</QueryView>
      )}
      {messages.map((message) =>
        message.role === 'user' ? (
          <QuestionBubble
            key={message.id}
            text={message.text}
            onLayout={message === lastQuestion ? scrollOnceTo(message.id) : undefined}
          />
        ) : (
          <AnswerCard key={message.id} {...message} />
        ),
      )}
      {latest && (
        <>
          <QuestionBubble
            key={latest.text}
            text={latest.text}
            onLayout={scrollOnceTo(latest.text)}
          />
          <LatestReply {...latest} />
        </>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { padding: space.lg, gap: space.md } })
