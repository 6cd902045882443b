import { dogSize, SIZE_LABEL, temperament, TEMPERAMENT_LABEL } from '@romp/shared'
import { Controller } from 'react-hook-form'
import { PhotoField } from '@/components/media'
import { ChipGroup, DateField, FormText, optionsOf } from '@/components/ui'
import { today, type DogForm } from './use-dog-form'

const SIZES = optionsOf(dogSize.options, SIZE_LABEL)
const TEMPERAMENTS = optionsOf(temperament.options, TEMPERAMENT_LABEL)

export function DogBasics({ form: { control, setFocus, setUploading } }: { form: DogForm }) {
  return (
    <>
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField
            label="Photo (optional)"
            value={field.value ?? null}
            onChange={field.onChange}
            onBusy={setUploading}
          />
        )}
      />
      <FormText
        control={control}
        name="name"
        label="Dog's name"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('breed')}
      />
      <FormText
        control={control}
        name="breed"
        label="Breed"
        autoCapitalize="words"
        autoComplete="off"
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateField
            optional
            label="Birth date (optional)"
            help="A guess is fine."
            max={today()}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  )
}

export function DogDetails({ form: { control } }: { form: DogForm }) {
  return (
    <>
      <Controller
        control={control}
        name="size"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label="Size"
            options={SIZES}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      <Controller
        control={control}
        name="temperament"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label="With other dogs"
            help="Shown to people at the park, so they know how to say hello."
            options={TEMPERAMENTS}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      <FormText
        control={control}
        name="notes"
        label="Notes"
        help="Food, health, habits. These are not on your dog's profile."
        multiline
      />
    </>
  )
}
