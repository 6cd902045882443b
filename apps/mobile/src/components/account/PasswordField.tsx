import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { FormText, IconButton } from '@/components/ui'

type Props<Typed extends FieldValues, Valid> = Parameters<typeof FormText<Typed, Valid>>[0] & {
  isNew?: boolean
}

export function PasswordField<Typed extends FieldValues, Valid>({
  isNew,
  ...field
}: Props<Typed, Valid>) {
  const [shown, setShown] = useState(false)
  return (
    <FormText
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      help={isNew ? 'At least 8 characters' : undefined}
      action={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide characters' : 'Show characters'}
          color="textSecondary"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  )
}
