import { Field, type FieldProps } from './Field'
import { MomentInput } from './MomentInput'
import type { MomentProps } from './moment'

type Props = FieldProps & Omit<MomentProps, 'mode'>

function MomentField({ help, hideLabel, ...input }: FieldProps & MomentProps) {
  return (
    <Field label={input.label} hideLabel={hideLabel} help={help} error={input.error}>
      <MomentInput {...input} />
    </Field>
  )
}

/** Its value is "2027-03-14", or null. */
export const DateField = (props: Props) => <MomentField {...props} mode="date" />

/** Its value is "14:30", or null. */
export const TimeField = (props: Props) => <MomentField {...props} mode="time" />
