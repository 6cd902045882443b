import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import {
  FormProvider,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form'
import type { z } from 'zod'
import { ApiError } from '../../services/http'
import { Button, type ButtonTone } from './Button'

export interface FormProps<Typed extends FieldValues, Values extends FieldValues> {
  schema: z.ZodType<Values, Typed>
  defaults?: DefaultValues<Typed>
  onSubmit: (values: Values) => Promise<unknown>
  onChange?: () => void
  children?: ReactNode
}

/** Validates with the route's own schema. A refusal shows beside the button, and nothing typed is lost. */
export function Form<Typed extends FieldValues, Values extends FieldValues>({
  schema,
  defaults,
  onSubmit,
  onChange,
  children,
}: FormProps<Typed, Values>) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults })
  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      form.setError('root', { message: error.message })
    }
  })
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit} onChange={onChange} className="flex flex-col gap-4">
        {children}
      </form>
    </FormProvider>
  )
}

interface SubmitProps {
  label: string
  tone?: ButtonTone
  /** Other buttons, beside it. */
  children?: ReactNode
}

export function Submit({ label, tone = 'primary', children }: SubmitProps) {
  const { isSubmitting, errors } = useFormState()
  return (
    <>
      {errors.root && (
        <p role="alert" className="whitespace-pre-line text-danger">
          {errors.root.message}
        </p>
      )}
      <div className="flex flex-wrap gap-2">
        <Button type="submit" tone={tone} disabled={isSubmitting}>
          {isSubmitting ? 'Working…' : label}
        </Button>
        {children}
      </div>
    </>
  )
}
