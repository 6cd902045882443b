import { commentInput } from '@romp/shared'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { FormText, IconButton, Row, Stack, useDiscardGuard, useSchemaForm } from '@/components/ui'
import { commentWrites } from '@/hooks/api/comments'
import { lightHaptic } from '@/services/haptics'

export function useCommentForm(postId: string, onSent: () => void) {
  const form = useSchemaForm(commentInput, { body: '' }, ({ body }) => {
    commentWrites.add({ postId, body })
    lightHaptic()
    onSent()
  })
  const { reset, formState } = form
  // A reset inside the submission would leave the emptied field in error at the next keystroke.
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset()
  }, [formState.isSubmitSuccessful, reset])
  return { ...form, allowLeaving: useDiscardGuard(form.dirty) }
}

export function CommentComposer({ form }: { form: ReturnType<typeof useCommentForm> }) {
  return (
    <Row align="flex-start">
      <Stack grow>
        <FormText
          control={form.control}
          name="body"
          label="Add a comment"
          placeholder="Add a comment"
          hideLabel
          multiline
          style={styles.input}
        />
      </Stack>
      <IconButton
        icon={SendHorizontal}
        label="Send comment"
        variant="primary"
        disabled={!form.dirty}
        style={styles.send}
        onPress={form.submit}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 120 },
  send: { marginTop: 2 },
})
