import type { LucideIcon } from 'lucide-react-native'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { space, TOUCH_TARGET, useTheme } from '@/theme'
import { Field, useInputStyles, type FieldProps } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

export interface TextFieldProps extends TextInputProps, FieldProps {
  icon?: LucideIcon
  /** An icon button inside the right edge. */
  action?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, help, error, icon, action, style, ...input } = props
  const { colors } = useTheme()
  const look = useInputStyles()
  return (
    <Field label={label} hideLabel={hideLabel} help={help} error={error}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          {...input}
          style={[
            look.box,
            look.text,
            !!error && look.invalid,
            input.multiline && styles.multiline,
            icon && styles.afterIcon,
            !!action && styles.beforeAction,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textSecondary" />
          </View>
        )}
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
    </Field>
  )
}

export function SearchField(props: TextFieldProps) {
  const { label, value, onChangeText } = props
  const clear = <IconButton icon={X} label="Clear" onPress={() => onChangeText?.('')} />
  return (
    <TextField
      hideLabel
      placeholder={label}
      icon={Search}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      action={value ? clear : null}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: space.xxxl },
  beforeAction: { paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  action: { position: 'absolute', right: 2 },
})
