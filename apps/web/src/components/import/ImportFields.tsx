import { KIND_NAME } from '../../lib/format'
import { Field } from '../ui/Field'

/** Each names its command-line option, since that is what a refusal calls it. */
export function ImportFields() {
  return (
    <div className="grid gap-4 sm:grid-cols-2">
      <Field name="kind" label="Kind (--kind)" options={{ '': 'As the file says', ...KIND_NAME }} />
      <Field name="source" label="Publisher (--source)" help="The file’s name, if left empty." />
      <Field name="city" label="City" help="For rows that name none." />
      <Field name="state" label="State" help="For rows that name none." />
      <Field name="map" label="Columns (--map)" rows={2} help="One a line, like name=PARK" />
      <Field
        name="where"
        label="Rows to keep (--where)"
        rows={2}
        help="One a line, like TYPE=Dog run,Dog park"
      />
      <Field name="encoding" label="Encoding (--encoding)" help="If not UTF-8, like windows-1252" />
    </div>
  )
}
