import { findEmergency, MAX_QUESTION_LENGTH, type QuestionAllowance } from '@romp/shared'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useState } from 'react'
import { IconButton, Row, Stack, Text, TextField, toast } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { formatTime } from '@/lib/format'
import { isOnline } from '@/services/online'
import type { Conversation } from './use-conversation'

function describe({ left, limit, resetsAt }: QuestionAllowance): string {
  const reset = formatTime(resetsAt)
  return left > 0
    ? `${left} of ${limit} questions left · resets at ${reset}`
    : `No questions left until ${reset}. Emergencies are always answered.`
}

export function QuestionBox({ ask, busy }: Pick<Conversation, 'ask' | 'busy'>) {
  const [typed, setTyped] = useState('')
  const allowance = useRoute('getQuestionAllowance', {}, { staleTime: 0 }).data

  function send() {
    const text = typed.trim()
    if (!text) return
    // An emergency never waits: not for a connection, and not for the answer before it.
    if (!findEmergency(text)) {
      if (!isOnline()) return toast('Assistant needs a connection. If it is urgent, call a vet.')
      if (busy) return
    }
    ask(text)
    setTyped('')
  }

  return (
    <>
      <Row>
        <Stack grow>
          <TextField
            hideLabel
            label="Your question"
            placeholder="Ask a question"
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_QUESTION_LENGTH}
            enterKeyHint="send"
            onSubmitEditing={send}
          />
        </Stack>
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label="Send"
          disabled={!typed.trim()}
          onPress={send}
        />
      </Row>
      {allowance && (
        <Text variant="caption" color="textSecondary" center>
          {describe(allowance)}
        </Text>
      )}
    </>
  )
}
