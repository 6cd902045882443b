import { Controller } from 'react-hook-form'
import { KnownParks } from '@/components/map/KnownParks'
import { PinPicker } from '@/components/map/PinPicker'
import { useAddPark } from '@/components/map/use-add-park'
import { Button, ChipGroup, FormError, FormText, Notice, Screen } from '@/components/ui'
import type { ScreenProps } from '@/navigation'

const QUESTIONS = [
  ['fenced', 'Is it fenced?'],
  ['water', 'Is there water for dogs?'],
] as const

const ANSWERS = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
  { value: 'null', label: 'Not sure' },
]

export function AddParkScreen({ route }: ScreenProps<'AddPark'>) {
  const { form, pin, movePin, duplicate, openPark } = useAddPark(route.params?.at)
  const { control } = form
  return (
    <Screen
      offline="Offline · adding a park needs a connection"
      footer={
        <>
          {duplicate ? (
            <Notice
              tone="warning"
              text={`${duplicate.name} is already on the map here.`}
              action={{ label: 'Open it', onPress: () => openPark(duplicate.id) }}
            />
          ) : (
            <FormError control={control} />
          )}
          <Button label="Add park" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label="Name"
        help="Everyone will see it, so add public places only."
        autoCapitalize="words"
      />
      <PinPicker label="Where is it?" value={pin} onChange={movePin}>
        {(camera) => <KnownParks camera={camera} />}
      </PinPicker>
      {QUESTIONS.map(([name, label]) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <ChipGroup
              label={label}
              options={ANSWERS}
              value={String(field.value)}
              onChange={(answer) => field.onChange(answer === 'null' ? null : answer === 'true')}
            />
          )}
        />
      ))}
    </Screen>
  )
}
