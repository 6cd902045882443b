import { MAX_CAPTION_LENGTH, VISIT_LABEL, visitStatus } from '@romp/shared'
import Plus from 'lucide-react-native/icons/plus'
import { Controller, useFormState } from 'react-hook-form'
import { AudiencePicker } from '@/components/parks/AudiencePicker'
import { Button, ChipGroup, Field, FormText, optionsOf, Stack, Text } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { MediaPickers } from './MediaPickers'
import { ParkPicker } from './ParkPicker'
import type { ComposeForm } from './use-compose-form'

const STATUSES = optionsOf(visitStatus.options, VISIT_LABEL)

const STATUS_HELP = {
  here_now: 'Checks your dog in for 90 minutes.',
  was_here: 'Does not check your dog in.',
  planning: 'Shows on the park’s page for a day.',
}

export function ComposeFields({ form }: { form: ComposeForm }) {
  const { control, park, captionLength } = form
  const { errors } = useFormState({ control })
  return (
    <>
      <Controller
        control={control}
        name="media"
        render={({ field }) => <MediaPickers value={field.value ?? []} onChange={field.onChange} />}
      />
      <FormText
        control={control}
        name="caption"
        label="Caption"
        placeholder="How was the walk?"
        multiline
        help={`${captionLength.toLocaleString()} of ${MAX_CAPTION_LENGTH.toLocaleString()}`}
      />
      <DogField form={form} />
      <StatusField form={form} />
      <ParkPicker value={park} onChange={form.choosePark} error={errors.placeId?.message} />
      {park && <AudienceField form={form} />}
    </>
  )
}

function DogField({ form: { control, dogs } }: { form: ComposeForm }) {
  const navigation = useAppNavigation()
  return (
    <Controller
      control={control}
      name="dogId"
      render={({ field, fieldState: { error } }) =>
        dogs?.length ? (
          <ChipGroup
            label="Dog"
            options={dogs.map(({ id, name }) => ({ value: id, label: name }))}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
            error={error?.message}
          />
        ) : (
          <Field label="Dog" error={error?.message}>
            <Button
              variant="outline"
              icon={Plus}
              label="Add a dog"
              disabled={!dogs}
              onPress={() => navigation.navigate('DogForm', {})}
            />
          </Field>
        )
      }
    />
  )
}

function StatusField({ form: { control } }: { form: ComposeForm }) {
  return (
    <Controller
      control={control}
      name="visitStatus"
      render={({ field: { value, onChange }, fieldState }) => (
        <ChipGroup
          label="Status"
          options={STATUSES}
          value={value}
          onChange={onChange}
          onClear={() => onChange(null)}
          help={value ? STATUS_HELP[value] : undefined}
          error={fieldState.error?.message}
        />
      )}
    />
  )
}

function AudienceField({ form: { control } }: { form: ComposeForm }) {
  return (
    <Controller
      control={control}
      name="audience"
      render={({ field: { value, onChange }, fieldState }) => (
        <Stack gap="xs">
          <AudiencePicker value={value} onChange={onChange} error={fieldState.error?.message} />
          <Text variant="small" color="textSecondary">
            Anyone else sees this post without its park and status.
          </Text>
        </Stack>
      )}
    />
  )
}

/** The form is longer than the screen, so the first fault is repeated beside the button. */
export function ComposeFooter({ form: { control, busy, submit } }: { form: ComposeForm }) {
  const { root, caption, dogId, visitStatus, placeId, audience } = useFormState({ control }).errors
  const fault = root ?? caption ?? dogId ?? visitStatus ?? placeId ?? audience
  return (
    <>
      {fault && (
        <Text variant="small" color="danger" center>
          {fault.message}
        </Text>
      )}
      <Button label="Post" busy={busy} onPress={submit} />
    </>
  )
}
