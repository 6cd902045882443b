import { formatCents, type Booking, type BookingAction } from '@romp/shared'
import { useState } from 'react'
import { Button, confirm, Stack } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { changeBooking, useAction } from '@/hooks/api/bookings'
import { request } from '@/services/http'
import { AnswerButtons } from './AnswerButtons'
import { ProblemSheet, ReviewSheet, SessionSheet } from './BookingSheets'
import { cancellationOf, sideOf } from './wording'

/** Reads the refund afresh, shows it, and cancels only if it is still that. */
async function cancelKnowingly(id: string, userId: string) {
  const params = { id }
  const booking = await changeBooking(() => request('getBooking', { params }))
  if (booking.cancelRefundCents === null) throw new Error('This can no longer be cancelled')
  const isSure = await confirm({
    title: 'Cancel this booking?',
    message: cancellationOf(booking, sideOf(booking, userId)),
    confirmLabel: 'Yes, cancel',
    cancelLabel: 'Keep booking',
    danger: true,
  })
  const body = { shownRefundCents: booking.cancelRefundCents }
  if (isSure) await changeBooking(() => request('cancelBooking', { params, body }))
}

const SHEETS = { dispute: ProblemSheet, review: ReviewSheet, schedule: SessionSheet }

export function BookingActions({ booking }: { booking: Booking }) {
  const { id, actions, amountCents } = booking
  const me = useMe()
  const [open, setOpen] = useState<keyof typeof SHEETS>()
  const pay = useAction(() => changeBooking(() => request('payBooking', { params: { id } })))
  const cancel = useAction(() => cancelKnowingly(id, me.id))
  const can = (action: BookingAction) => actions.includes(action)
  const OpenSheet = open && SHEETS[open]
  return (
    <Stack gap="sm">
      {can('accept') && <AnswerButtons booking={booking} />}
      {can('pay') && <Button label={`Pay ${formatCents(amountCents)}`} {...pay} />}
      {can('schedule') && <Button label="Schedule a session" onPress={() => setOpen('schedule')} />}
      {can('review') && <Button label="Leave a review" onPress={() => setOpen('review')} />}
      {can('dispute') && (
        <Button variant="outline" label="Report a problem" onPress={() => setOpen('dispute')} />
      )}
      {can('cancel') && !can('decline') && (
        <Button variant="outline" label="Cancel booking" {...cancel} />
      )}
      {OpenSheet && <OpenSheet booking={booking} onClose={() => setOpen(undefined)} />}
    </Stack>
  )
}
