import type { Booking } from '@romp/shared'
import { Button, confirm, Row, Stack } from '@/components/ui'
import { changeBooking, useAction } from '@/hooks/api/bookings'
import { request } from '@/services/http'

export function AnswerButtons({ booking: { id } }: { booking: Booking }) {
  const accept = useAction(() => changeBooking(() => request('acceptBooking', { params: { id } })))
  const decline = useAction(async () => {
    const isSure = await confirm({
      title: 'Decline this request?',
      message: 'The owner is told, and is not charged.',
      confirmLabel: 'Decline request',
      cancelLabel: 'Keep it',
      danger: true,
    })
    if (isSure) await changeBooking(() => request('declineBooking', { params: { id } }))
  })
  return (
    <Row>
      <Stack grow>
        <Button variant="outline" label="Decline" disabled={accept.busy} {...decline} />
      </Stack>
      <Stack grow>
        <Button label="Accept" disabled={decline.busy} {...accept} />
      </Stack>
    </Row>
  )
}
