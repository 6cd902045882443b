import { Controller, useWatch } from 'react-hook-form'
import { PinPicker } from '@/components/map/PinPicker'
import {
  Button,
  DateField,
  FormError,
  FormText,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
  TimeField,
  useDiscardGuard,
  useSchemaForm,
} from '@/components/ui'
import { editReport, postReport } from '@/hooks/api/rescue'
import { useAppNavigation } from '@/navigation'
import { reportForm, type ReportValues } from './report-form'
import { ReportPhotos } from './ReportPhotos'

const TYPES = [
  { value: 'lost', label: 'I lost a dog' },
  { value: 'found', label: 'I found a dog' },
] as const

const WORDS = {
  lost: {
    seen: 'Last seen',
    describe: 'Color, size, collar, and how to approach them.',
    send: 'Post and alert neighbours',
  },
  found: {
    seen: 'Found',
    describe: 'Keep one detail back, so that the owner can prove the dog is theirs.',
    send: 'Post report',
  },
}

interface Props {
  values: ReportValues
  reportId?: string
  unsentId?: string
}

export function ReportForm({ values, reportId, unsentId }: Props) {
  const navigation = useAppNavigation()
  const form = useSchemaForm(reportForm, values, async (draft) => {
    await (reportId ? editReport(reportId, draft) : postReport(draft, unsentId))
    release()
    if (reportId) navigation.goBack()
    else navigation.popTo('Rescue')
  })
  const release = useDiscardGuard(form.dirty)
  const { control } = form
  const words = WORDS[useWatch({ control, name: 'type' })]
  const hasFaults = Object.keys(form.formState.errors).some((name) => name !== 'root')

  return (
    <Screen
      title={reportId ? 'Edit report' : undefined}
      offline={
        reportId ? 'Offline · saving needs a connection' : 'Offline · your report cannot go out yet'
      }
      footer={
        <>
          <FormError control={control} />
          {hasFaults && (
            <Text variant="small" color="danger" center>
              Check the fields marked above.
            </Text>
          )}
          <Button label={reportId ? 'Save' : words.send} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {!reportId && (
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Segmented
              label="Kind of report"
              options={TYPES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <ReportPhotos
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText control={control} name="dogName" label="Name, if known" autoCapitalize="words" />
      <FormText control={control} name="breed" label="Breed" autoCapitalize="words" />
      <FormText
        control={control}
        name="description"
        label="Description"
        help={words.describe}
        multiline
      />
      <Controller
        control={control}
        name="pin"
        render={({ field }) => (
          <PinPicker
            label={`${words.seen} here`}
            help="Drag the map to place the pin. Everyone can see it."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Row align="flex-start" gap="md">
        <Stack grow>
          <Controller
            control={control}
            name="date"
            render={({ field, fieldState }) => (
              <DateField
                label={`${words.seen} on`}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Stack>
        <Stack grow>
          <Controller
            control={control}
            name="time"
            render={({ field, fieldState }) => (
              <TimeField
                label="At about"
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Stack>
      </Row>
      <Text variant="small" color="textSecondary">
        People reach you by chat in the app. A report closes after 60 days.
      </Text>
    </Screen>
  )
}
