import { accountChange } from '@romp/shared'
import { useState } from 'react'
import { Controller } from 'react-hook-form'
import { PhotoField } from '@/components/media'
import {
  Button,
  FormError,
  FormText,
  Screen,
  useDiscardGuard,
  useSchemaForm,
} from '@/components/ui'
import { useMe, useUpdateMe } from '@/hooks/api/account'
import type { ScreenProps } from '@/navigation'

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { displayName, avatarUrl } = useMe()
  const update = useUpdateMe({ quiet: true })
  const [uploading, setUploading] = useState(false)
  const form = useSchemaForm(accountChange, { displayName, avatarUrl }, async (body) => {
    await update.mutateAsync({ body })
    release()
    navigation.goBack()
  })
  const release = useDiscardGuard(form.dirty)
  return (
    <Screen
      offline="Saving needs a connection"
      footer={<Button label="Save" busy={form.busy} disabled={uploading} onPress={form.submit} />}
    >
      <Controller
        control={form.control}
        name="avatarUrl"
        render={({ field }) => (
          <PhotoField
            label="Photo"
            name={displayName}
            value={field.value ?? null}
            onChange={field.onChange}
            onBusy={setUploading}
          />
        )}
      />
      <FormText
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormError control={form.control} />
    </Screen>
  )
}
