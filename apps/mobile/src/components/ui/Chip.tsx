import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { radius, space, themedStyles } from '@/theme'
import { Field } from './Field'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: LucideIcon
  selected: boolean
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps) {
  const styles = useStyles()
  const ink = selected ? 'onPrimary' : 'text'
  const shape = icon ?? (selected ? Check : undefined)
  return (
    <Touchable role="checkbox" aria-checked={selected} {...rest} style={[styles.target, style]}>
      <View style={[styles.chip, selected && styles.selected]}>
        {shape && <Icon icon={shape} size={16} color={ink} />}
        <Text variant="small" bold color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

export interface Option<Value> {
  value: Value
  label: string
  icon?: LucideIcon
}

/** Options for each of `values`, in order, from a table of labels. */
export const optionsOf = <Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] => values.map((value) => ({ value, label: labels[value] }))

type GroupProps<Value> = {
  label: string
  hideLabel?: boolean
  help?: string
  error?: string
  options: readonly Option<Value>[]
} & (
  | {
      multiple?: false
      value: Value | null | undefined
      onChange: (value: Value) => void
      /** Given this, pressing the chosen chip clears the choice. */
      onClear?: () => void
    }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
)

export function ChipGroup<Value extends string | number>(props: GroupProps<Value>) {
  const styles = useStyles()
  const { label, hideLabel, help, error, options, multiple } = props
  const isChosen = (value: Value) =>
    props.multiple ? props.value.includes(value) : props.value === value

  function choose(value: Value) {
    if (props.multiple) {
      const others = props.value.filter((other) => other !== value)
      props.onChange(isChosen(value) ? others : [...others, value])
    } else if (isChosen(value) && props.onClear) props.onClear()
    else props.onChange(value)
  }

  return (
    <Field label={label} hideLabel={hideLabel} help={help} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={isChosen(option.value)}
            onPress={() => choose(option.value)}
          />
        ))}
      </View>
    </Field>
  )
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}))
