import type { Booking } from '@romp/shared'
import X from 'lucide-react-native/icons/x'
import { confirm, IconButton, ListRow, RowGroup, Section, Text } from '@/components/ui'
import { changeBooking, useAction } from '@/hooks/api/bookings'
import { request } from '@/services/http'
import { formatSlot } from './times'

function RemoveButton({ id, slotId, label }: { id: string; slotId: string; label: string }) {
  const { onPress, busy } = useAction(async () => {
    const isSure = await confirm({
      title: `${label}?`,
      message: 'It stays in the package, and can be scheduled again.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
    })
    if (isSure) await changeBooking(() => request('removeSession', { params: { id, slotId } }))
  })
  return <IconButton icon={X} label={label} disabled={busy} onPress={onPress} />
}

/** A package's calendar. */
export function Sessions({ booking: { id, slots, sessions, timeZone } }: { booking: Booking }) {
  const tally = (
    <Text variant="small" color="textSecondary">
      {slots.length} of {sessions} scheduled
    </Text>
  )
  return (
    <Section title="Sessions" action={tally}>
      <RowGroup>
        {slots.map((slot, index) => (
          <ListRow
            key={slot.id}
            title={`Session ${index + 1}`}
            subtitle={formatSlot(slot, timeZone)}
            action={
              slot.canRemove && (
                <RemoveButton id={id} slotId={slot.id} label={`Remove session ${index + 1}`} />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  )
}
