import { bookingInput, isStay, type Dog, type Provider } from '@romp/shared'
import { useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { v4 as uuid } from 'uuid'
import { z } from 'zod'
import type { Offer } from '@/components/providers/offers'
import { useDiscardGuard, useSchemaForm } from '@/components/ui'
import { changeBooking, requireConnection, useQuote } from '@/hooks/api/bookings'
import { useAppNavigation } from '@/navigation'
import { ApiError, hasCode } from '@/services/api-error'
import { request } from '@/services/http'
import { suppressBanners } from '@/services/push'
import { dateIn, SLOT_MISSING, slotAfter, wallClockOf } from './times'

const typedFields = z.object({
  dogId: z.string().min(1, 'Choose a dog'),
  notes: bookingInput.shape.notes,
})

export function useBookingForm(provider: Provider, offer: Offer, dogs: Dog[]) {
  const navigation = useAppNavigation()
  // One id for the whole form, so that no run of retries can hold the money twice.
  const [clientId] = useState(() => uuid())
  const [slot, setSlot] = useState(() => slotAfter(dateIn(provider.timeZone)))
  const { service, sessions } = offer
  const times = wallClockOf(slot, isStay(service))
  const wish = { service, sessions, start: '', end: '', ...times }
  const quote = useQuote(provider.userId, wish, times !== null)
  const price = times && !quote.isError ? quote.data : undefined

  const onlyDog = dogs.length === 1 ? dogs[0]?.id : undefined
  const form = useSchemaForm(typedFields, { dogId: onlyDog ?? '', notes: '' }, async (typed) => {
    requireConnection()
    if (!times) throw new ApiError('invalid_input', SLOT_MISSING)
    if (!price) throw quote.error ?? new Error('The total is still loading. Try again.')
    const body = {
      ...typed,
      ...wish,
      clientId,
      providerId: provider.userId,
      shownCents: price.amountCents,
    }
    const { id } = await changeBooking(() => request('requestBooking', { body }))
    release()
    navigation.replace('BookingStatus', { bookingId: id })
  })
  const release = useDiscardGuard(!!useWatch({ control: form.control, name: 'notes' }))
  useEffect(() => {
    // The request's own notice arrives just before the screen that says the same.
    if (form.busy) return suppressBanners(({ kind }) => kind === 'booking')
  }, [form.busy])

  const refusal = hasCode(quote.error, 'invalid_input') ? quote.error.message : undefined
  return { form, slot, setSlot, slotError: times ? refusal : SLOT_MISSING, quote, price }
}
