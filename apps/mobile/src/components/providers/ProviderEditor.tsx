import {
  MAX_PROVIDER_DOCUMENTS,
  PROVIDER_KIND_LABEL,
  providerKind,
  type ProviderApplication,
} from '@romp/shared'
import { useState } from 'react'
import { Controller, useWatch } from 'react-hook-form'
import { PhotosField } from '@/components/media'
import {
  Button,
  ChipGroup,
  FormError,
  FormText,
  optionsOf,
  Screen,
  Stack,
  Text,
  toast,
  useDiscardGuard,
  useSchemaForm,
} from '@/components/ui'
import { saveMyProvider } from '@/hooks/api/providers'
import { useAppNavigation } from '@/navigation'
import { PriceFields } from './PriceFields'
import { providerForm, SUGGESTED_SPECIALTIES, typedProfileOf } from './provider-form'

const KINDS = optionsOf(providerKind.options, PROVIDER_KIND_LABEL)

const PROOF = {
  sitter: 'A photo of your ID, and of any references or insurance.',
  trainer: 'A photo of your ID and of your training certificate.',
}

export function ProviderEditor({ profile }: { profile: ProviderApplication | null }) {
  const navigation = useAppNavigation()
  const [isUploading, setUploading] = useState(false)
  const form = useSchemaForm(providerForm, typedProfileOf(profile), async (values) => {
    await saveMyProvider(values)
    toast('Profile saved')
    release()
    navigation.popTo('ProviderMode')
  })
  const release = useDiscardGuard(form.dirty)
  const { control } = form
  const [kind, documents] = useWatch({ control, name: ['kind', 'documents'] })
  const isVerified = profile?.verified && profile.kind === kind
  const label = !isVerified && documents.length > 0 ? 'Save and apply' : 'Save'

  const hasFieldErrors = Object.keys(form.formState.errors).some((name) => name !== 'root')

  const footer = (
    <Stack gap="sm">
      <FormError control={control} />
      {hasFieldErrors && (
        <Text variant="small" color="danger" center>
          Something above needs fixing.
        </Text>
      )}
      <Button label={label} busy={form.busy} disabled={isUploading} onPress={form.submit} />
    </Stack>
  )
  return (
    <Screen footer={footer} offline="Offline · saving needs a connection">
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChipGroup
            label="I work as a"
            help={
              profile?.verified && !isVerified
                ? 'You will be unlisted until you are verified again.'
                : undefined
            }
            options={KINDS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <PriceFields control={control} />
      <FormText
        control={control}
        name="radiusKm"
        label="Radius in km"
        help="Owners this close to your home can find you. They never see where it is."
        inputMode="numeric"
        maxLength={3}
      />
      <Controller
        control={control}
        name="specialties"
        render={({ field, fieldState }) => (
          <ChipGroup
            multiple
            label="Specialties"
            options={[...new Set([...SUGGESTED_SPECIALTIES[kind], ...field.value])].map(
              (value) => ({ value, label: value }),
            )}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText control={control} name="about" label="About you" multiline />
      <Controller
        control={control}
        name="documents"
        render={({ field }) => (
          <PhotosField
            label="Verification documents"
            help={`${PROOF[kind]} Only you and our admins see them.`}
            max={MAX_PROVIDER_DOCUMENTS}
            value={field.value}
            onChange={field.onChange}
            onBusy={setUploading}
          />
        )}
      />
    </Screen>
  )
}
