import type { ReactNode } from 'react'
import { radius, space, themedStyles, typeScale } from '@/theme'
import { Stack } from './Layout'
import { Text } from './Text'

export interface FieldProps {
  label: string
  /** Screen readers still get it. */
  hideLabel?: boolean
  help?: string
  error?: string
}

/** A label above any input, and its error or help below. */
export function Field(props: FieldProps & { children: ReactNode }) {
  const { label, hideLabel, help, error, children } = props
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="small" bold>
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!help && (
        <Text variant="small" color="textSecondary">
          {help}
        </Text>
      )}
    </Stack>
  )
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inputEdge,
    backgroundColor: colors.card,
  },
  text: { fontSize: typeScale.body.fontSize, color: colors.text },
  invalid: { borderColor: colors.danger },
}))
