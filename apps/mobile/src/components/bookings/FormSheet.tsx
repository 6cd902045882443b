import type { ReactNode } from 'react'
import { Button, confirmDiscard, Sheet } from '@/components/ui'

interface Props {
  title: string
  submitLabel: string
  form: { submit: () => void; busy: boolean; dirty: boolean }
  onClose: () => void
  children: ReactNode
}

/** A short form in a sheet, which asks before dropping what was typed. */
export function FormSheet({ title, submitLabel, form, onClose, children }: Props) {
  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose()
  }
  const footer = <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
  return (
    <Sheet visible title={title} onClose={() => void close()} footer={footer}>
      {children}
    </Sheet>
  )
}
