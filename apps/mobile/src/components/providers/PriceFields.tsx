import { BOOKING_FEE_PERCENT, MAX_PACKAGES, SERVICE_TERMS, SERVICES_OF_KIND } from '@romp/shared'
import DollarSign from 'lucide-react-native/icons/dollar-sign'
import Plus from 'lucide-react-native/icons/plus'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useController, useFieldArray, useWatch } from 'react-hook-form'
import { Button, Card, ChipGroup, FormText, IconButton, Row, Stack, Text } from '@/components/ui'
import { BLANK_PACKAGE, offeredIn, type ProviderControl } from './provider-form'

const DOLLARS = { icon: DollarSign, inputMode: 'decimal', maxLength: 9 } as const

function PackageFields({ control }: { control: ProviderControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'packages' })
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Stack gap="sm">
            <Row justify="space-between">
              <Text bold>Package {index + 1}</Text>
              {fields.length > 1 && (
                <IconButton
                  icon={Trash2}
                  label={`Remove package ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <Row align="flex-start">
              <Stack grow>
                <FormText
                  control={control}
                  name={`packages.${index}.sessions`}
                  label="Sessions"
                  inputMode="numeric"
                  maxLength={2}
                />
              </Stack>
              <Stack grow>
                <FormText
                  control={control}
                  name={`packages.${index}.priceCents`}
                  label="Total price"
                  {...DOLLARS}
                />
              </Stack>
            </Row>
          </Stack>
        </Card>
      ))}
      {fields.length < MAX_PACKAGES && (
        <Button
          variant="outline"
          icon={Plus}
          label="Add a package"
          onPress={() => append(BLANK_PACKAGE)}
        />
      )}
    </>
  )
}

/** The services on offer, and a price for each. */
export function PriceFields({ control }: { control: ProviderControl }) {
  const kind = useWatch({ control, name: 'kind' })
  const { field, fieldState } = useController({ control, name: 'services' })
  return (
    <>
      <ChipGroup
        multiple
        label="Services"
        help={`You keep ${100 - BOOKING_FEE_PERCENT}% of each price.`}
        options={SERVICES_OF_KIND[kind].map((value) => ({
          value,
          label: SERVICE_TERMS[value].label,
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {offeredIn({ kind, services: field.value }).map((service) => {
        if (service === 'package') return <PackageFields key={service} control={control} />
        const { label, per } = SERVICE_TERMS[service]
        return (
          <FormText
            key={service}
            control={control}
            name={`rates.${service}`}
            label={`${label}: price per ${per}`}
            {...DOLLARS}
          />
        )
      })}
    </>
  )
}
