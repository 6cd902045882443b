import { disputeInput, reviewInput, type Booking } from '@romp/shared'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { Controller } from 'react-hook-form'
import { StarsField } from '@/components/providers/Rating'
import { FormError, FormText, useSchemaForm } from '@/components/ui'
import { invalidate } from '@/hooks/api'
import { changeBooking } from '@/hooks/api/bookings'
import { serverNow } from '@/services/clock'
import { request } from '@/services/http'
import { FormSheet } from './FormSheet'
import { SlotFields } from './SlotFields'
import { dateIn, SLOT_MISSING, slotAfter, wallClockOf } from './times'

interface Props {
  booking: Booking
  onClose: () => void
}

export function ProblemSheet({ booking: { id }, onClose }: Props) {
  const form = useSchemaForm(disputeInput, { reason: '' }, async (body) => {
    await changeBooking(() => request('disputeBooking', { params: { id }, body }))
    onClose()
  })
  return (
    <FormSheet title="Report a problem" submitLabel="Send report" form={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="reason"
        label="What went wrong?"
        help="The provider and our admins read this. The payout is held until we decide on a refund."
        multiline
      />
      <FormError control={form.control} />
    </FormSheet>
  )
}

export function ReviewSheet({ booking: { id }, onClose }: Props) {
  const form = useSchemaForm(reviewInput, { stars: 0, text: '' }, async (body) => {
    await changeBooking(() => request('reviewBooking', { params: { id }, body }))
    void invalidate('searchProviders', 'getProvider', 'listProviderReviews')
    onClose()
  })
  return (
    <FormSheet title="Leave a review" submitLabel="Post review" form={form} onClose={onClose}>
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarsField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText
        control={form.control}
        name="text"
        label="How did it go? (optional)"
        help="It shows on their profile with your name."
        multiline
      />
      <FormError control={form.control} />
    </FormSheet>
  )
}

export function SessionSheet({ booking: { id, end, timeZone }, onClose }: Props) {
  const [slot, setSlot] = useState(() =>
    slotAfter(dateIn(timeZone, Math.max(Date.parse(end), serverNow()))),
  )
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const body = wallClockOf(slot, false)
      if (!body) throw new Error(SLOT_MISSING)
      await changeBooking(() => request('scheduleSession', { params: { id }, body }))
    },
    onSuccess: onClose,
  })
  const form = { submit: () => mutate(), busy: isPending, dirty: false }
  return (
    <FormSheet title="Schedule a session" submitLabel="Schedule" form={form} onClose={onClose}>
      <SlotFields value={slot} onChange={setSlot} timeZone={timeZone} error={error?.message} />
    </FormSheet>
  )
}
