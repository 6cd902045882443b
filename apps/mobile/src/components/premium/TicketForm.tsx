import { ticketInput } from '@romp/shared'
import { useState } from 'react'
import { v4 as uuid } from 'uuid'
import {
  Button,
  FormError,
  FormText,
  Stack,
  toast,
  useDiscardGuard,
  useSchemaForm,
} from '@/components/ui'
import { useWrite } from '@/hooks/api'

export function TicketForm() {
  const [clientId, setClientId] = useState(() => uuid())
  const add = useWrite('addTicket', { quiet: true, invalidates: ['listMyTickets'] })
  const form = useSchemaForm(ticketInput, { subject: '', message: '' }, async (values) => {
    await add.mutateAsync({ body: { ...values, clientId } })
    setClientId(uuid())
    form.reset()
    toast('Sent. The reply will show here.')
  })
  useDiscardGuard(form.dirty)
  return (
    <Stack gap="lg">
      <FormText control={form.control} name="subject" label="Subject" />
      <FormText control={form.control} name="message" label="Message" multiline />
      <FormError control={form.control} />
      <Button label="Send" busy={form.busy} onPress={form.submit} />
    </Stack>
  )
}
