import { passwordChange } from '@romp/shared'
import { PasswordField } from '@/components/account/PasswordField'
import { Button, FormError, Screen, Text, toast, useSchemaForm } from '@/components/ui'
import type { ScreenProps } from '@/navigation'
import { request } from '@/services/http'

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const form = useSchemaForm(
    passwordChange,
    { currentPassword: '', password: '' },
    async (body) => {
      await request('changePassword', { body })
      toast('Your password was changed')
      navigation.goBack()
    },
  )
  return (
    <Screen
      offline="Saving needs a connection"
      footer={<Button label="Change password" busy={form.busy} onPress={form.submit} />}
    >
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={form.submit}
      />
      <FormError control={form.control} />
      <Text variant="small" color="textSecondary">
        Your other devices will be signed out.
      </Text>
    </Screen>
  )
}
