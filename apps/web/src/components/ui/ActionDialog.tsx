import { AlertDialog as Dialog } from 'radix-ui'
import { useState, type ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { z } from 'zod'
import { queryClient } from '../../services/query-client'
import { Button, type ButtonTone } from './Button'
import { Form, Submit, type FormProps } from './Form'
import { toast } from './Toaster'

/** The schema of an action that asks for nothing but a yes. */
export const NO_FIELDS = z.object({})

interface Props<Typed extends FieldValues, Values extends FieldValues, Result> extends Omit<
  FormProps<Typed, Values>,
  'onSubmit' | 'onChange'
> {
  /** On the button that opens it, and on the one that confirms. */
  label: string
  tone?: ButtonTone
  title: string
  /** What will happen. */
  description: string
  act: (values: Values) => Promise<Result>
  /** A line to flash once it is done, or what to show in the dialog in place of the form. */
  done: string | ((result: Result) => ReactNode)
}

/** A button that asks before it acts, and then refreshes every list. */
export function ActionDialog<Typed extends FieldValues, Values extends FieldValues, Result>({
  label,
  tone,
  title,
  description,
  act,
  done,
  children,
  ...form
}: Props<Typed, Values, Result>) {
  const [open, setOpen] = useState(false)
  const [outcome, setOutcome] = useState<ReactNode>()

  function show(next: boolean) {
    setOutcome(undefined)
    setOpen(next)
  }

  async function submit(values: Values) {
    const result = await act(values)
    void queryClient.invalidateQueries()
    if (typeof done !== 'string') return setOutcome(done(result))
    setOpen(false)
    toast(done)
  }

  const close = (
    <Dialog.Cancel asChild>
      <Button>{outcome ? 'Close' : 'Cancel'}</Button>
    </Dialog.Cancel>
  )

  return (
    <Dialog.Root open={open} onOpenChange={show}>
      <Dialog.Trigger asChild>
        <Button tone={tone === 'primary' ? tone : 'outline'}>{label}</Button>
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 grid place-items-center overflow-y-auto bg-scrim p-4">
          <Dialog.Content className="w-full max-w-lg rounded-[20px] border bg-card p-5">
            <Dialog.Title className="text-xl font-semibold">{title}</Dialog.Title>
            <Dialog.Description className="mt-1 mb-4 text-muted">{description}</Dialog.Description>
            {outcome ? (
              <div className="grid justify-items-start gap-4">
                {outcome}
                {close}
              </div>
            ) : (
              <Form {...form} onSubmit={submit}>
                {children}
                <Submit label={label} tone={tone === 'danger' ? tone : 'primary'}>
                  {close}
                </Submit>
              </Form>
            )}
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  )
}
