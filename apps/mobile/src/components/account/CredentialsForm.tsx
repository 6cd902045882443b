import { signInInput, signUpInput } from '@romp/shared'
import { useState } from 'react'
import { Button, FormError, FormText, Stack, useSchemaForm } from '@/components/ui'
import { useSignIn } from '@/hooks/api/sign-in'
import { PasswordField } from './PasswordField'

export function CredentialsForm() {
  const [isNew, setIsNew] = useState(false)
  const { signIn, signUp } = useSignIn()
  const form = useSchemaForm(
    isNew ? signUpInput : signInInput,
    { email: '', password: '' },
    (body) => (isNew ? signUp : signIn).mutateAsync({ body }),
  )

  function switchMode() {
    form.clearErrors()
    setIsNew(!isNew)
  }

  return (
    <Stack gap="lg">
      <FormText
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={isNew}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError control={form.control} />
      <Stack gap="xs">
        <Button
          label={isNew ? 'Create account' : 'Sign in'}
          busy={form.busy}
          onPress={form.submit}
        />
        <Button
          variant="ghost"
          label={isNew ? 'I already have an account' : 'New here? Create an account'}
          onPress={switchMode}
        />
      </Stack>
    </Stack>
  )
}
