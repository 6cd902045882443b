import { zodResolver } from '@hookform/resolvers/zod'
import {
  get,
  useController,
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form'
import type { z } from 'zod'
import { ApiError, messageOf } from '@/services/api-error'
import { Notice } from './Notice'
import { TextField, type TextFieldProps } from './TextField'

/**
 * A form checked by the schema that its route uses. What `save` throws is shown beside the fields
 * that the server names, or else by `FormError`.
 */
export function useSchemaForm<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: DefaultValues<Typed>,
  save: (values: Valid) => unknown,
) {
  const form = useForm<Typed, unknown, Valid>({ resolver: zodResolver(schema), defaultValues })
  const isField = (path: string): path is FieldPath<Typed> =>
    get(form.getValues(), path) !== undefined

  function showRefusal(error: unknown) {
    const faults = Object.entries((error instanceof ApiError && error.context.fields) || {})
    for (const [path, message] of faults) if (isField(path)) form.setError(path, { message })
    if (!faults.some(([path]) => isField(path)))
      form.setError('root', { message: messageOf(error) })
  }

  const { isSubmitting, isDirty } = form.formState
  const run = form.handleSubmit(async (values) => {
    try {
      await save(values)
    } catch (error) {
      showRefusal(error)
    }
  })
  const submit = () => {
    if (!isSubmitting) void run()
  }
  return { ...form, submit, busy: isSubmitting, dirty: isDirty }
}

interface Bound<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>
}

export function FormText<Typed extends FieldValues, Valid>(
  props: Bound<Typed, Valid> & { name: FieldPath<Typed> } & TextFieldProps,
) {
  const { control, name, ...rest } = props
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}

export function FormError<Typed extends FieldValues, Valid>({ control }: Bound<Typed, Valid>) {
  const message = useFormState({ control }).errors.root?.message
  return message ? <Notice tone="danger" text={message} /> : null
}
