import { useId, type ComponentProps } from 'react'
import { useFormContext, useFormState } from 'react-hook-form'

export const INPUT_STYLE = 'min-h-11 w-full rounded-xl border border-edge bg-card px-3 py-2'

interface Props extends Pick<ComponentProps<'input'>, 'type' | 'autoComplete' | 'inputMode'> {
  name: string
  label: string
  help?: string
  /** Makes it a text area. */
  rows?: number
  /** Makes it a choice, of these labels by value. */
  options?: Record<string, string>
}

/** One field of the `Form` around it, with its label above and its error below. */
export function Field({ name, label, help, rows, options, ...input }: Props) {
  const id = useId()
  const { register, getFieldState } = useFormContext()
  const { error } = getFieldState(name, useFormState({ name }))
  const control = {
    ...register(name),
    id,
    'aria-invalid': Boolean(error),
    'aria-describedby': `${id}-note`,
    className: `${INPUT_STYLE} aria-invalid:border-danger`,
  }
  return (
    <div className="flex flex-col gap-1">
      <label htmlFor={id} className="text-sm font-semibold">
        {label}
      </label>
      {options && (
        <select {...control}>
          {Object.entries(options).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      )}
      {!options &&
        (rows ? <textarea rows={rows} {...control} /> : <input {...input} {...control} />)}
      <p
        id={`${id}-note`}
        className={`text-sm empty:hidden ${error ? 'text-danger' : 'text-muted'}`}
      >
        {error?.message ?? help}
      </p>
    </div>
  )
}
