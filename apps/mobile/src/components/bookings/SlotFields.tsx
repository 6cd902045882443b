import { ChipGroup, DateField, Field, Row, Stack, TimeField } from '@/components/ui'
import { dateIn, withDate, zoneNote, type SlotDraft } from './times'

const LENGTHS = [
  { value: 30, label: '30 min' },
  { value: 60, label: '1 hour' },
  { value: 90, label: '90 min' },
]

interface Props {
  value: SlotDraft
  onChange: (slot: SlotDraft) => void
  timeZone: string
  isStay?: boolean
  error?: string
}

/** The dates of a stay, or the time slot of a visit. */
export function SlotFields({ value, onChange, timeZone, isStay, error }: Props) {
  const set = (change: Partial<SlotDraft>) => onChange({ ...value, ...change })
  return (
    <Field label="When" hideLabel help={zoneNote(timeZone)} error={error}>
      <Stack>
        <Row align="flex-start">
          <Stack grow>
            <DateField
              label={isStay ? 'First day' : 'Date'}
              min={dateIn(timeZone)}
              value={value.date}
              onChange={(date) => onChange(withDate(value, date))}
            />
          </Stack>
          <Stack grow>
            <TimeField label="Start time" value={value.time} onChange={(time) => set({ time })} />
          </Stack>
        </Row>
        {isStay ? (
          <Row align="flex-start">
            <Stack grow>
              <DateField
                label="Last day"
                min={value.date ?? undefined}
                value={value.endDate}
                onChange={(endDate) => set({ endDate })}
              />
            </Stack>
            <Stack grow>
              <TimeField
                label="End time"
                value={value.endTime}
                onChange={(endTime) => set({ endTime })}
              />
            </Stack>
          </Row>
        ) : (
          <ChipGroup
            label="Length"
            options={LENGTHS}
            value={value.minutes}
            onChange={(minutes) => set({ minutes })}
          />
        )}
      </Stack>
    </Field>
  )
}
