import { chatRoutes, MAX_MESSAGE_LENGTH, type Message } from '@romp/shared'
import { Button, confirmDiscard, FormError, FormText, Sheet, useSchemaForm } from '@/components/ui'
import { useWrite } from '@/hooks/api'
import { showChange } from '@/hooks/api/messages'

export function EditMessageSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const edit = useWrite('editMessage', { quiet: true, onSuccess: showChange })
  const typed = { body: message.body ?? '' }
  const form = useSchemaForm(chatRoutes.editMessage.body, typed, async (body) => {
    await edit.mutateAsync({ params: { id: message.id }, body })
    onClose()
  })
  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose()
  }
  return (
    <Sheet
      visible
      title="Edit message"
      onClose={() => void close()}
      footer={<Button label="Save" busy={form.busy} onPress={form.submit} />}
    >
      <FormText
        control={form.control}
        name="body"
        label="Your message"
        multiline
        autoFocus
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <FormError control={form.control} />
    </Sheet>
  )
}
