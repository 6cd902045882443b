import type { Booking, BookingGroup, Input, RouteName } from '@romp/shared'
import { useMutation } from '@tanstack/react-query'
import { toastError } from '@/components/ui'
import { ApiError } from '@/services/api-error'
import { isOnline } from '@/services/online'
import { queryClient } from '@/services/query-client'
import { invalidate, keyOf } from './keys'
import { usePages, useRoute } from './route'

const BOOKING_LISTS: RouteName[] = ['listBookings', 'listBookingRequests', 'listEarnings']

export const NEEDS_CONNECTION = 'Booking and payment need a connection'

/** Nothing that moves money waits in the outbox: its price or its refund could change meanwhile. */
export function requireConnection() {
  if (!isOnline()) throw new ApiError('network', NEEDS_CONNECTION)
}

export const useBooking = (id: string) =>
  useRoute('getBooking', { params: { id } }, { persist: true })

export const useBookings = (group: BookingGroup) =>
  usePages('listBookings', { query: { group } }, { persist: true })

export const useBookingCounts = () =>
  useRoute('listBookings', { query: { limit: 1 } }, { persist: true }).data?.counts

export const useQuote = (userId: string, query: Input<'quoteBooking'>['query'], enabled: boolean) =>
  useRoute('quoteBooking', { params: { userId }, query }, { enabled, keepPrevious: true })

/** Sends a change to a booking and shows its answer everywhere. A refusal means that ours is stale. */
export async function changeBooking(send: () => Promise<Booking>): Promise<Booking> {
  requireConnection()
  try {
    const booking = await send()
    queryClient.setQueryData(keyOf('getBooking', { params: { id: booking.id } }), booking)
    return booking
  } catch (error) {
    void invalidate('getBooking', 'quoteBooking')
    throw error
  } finally {
    void invalidate(...BOOKING_LISTS)
  }
}

/** Props for a button that is busy while `action` runs, and shows its failure as a toast. */
export function useAction(action: () => Promise<unknown>) {
  const { mutate, isPending } = useMutation({ mutationFn: action, onError: toastError })
  return { onPress: () => mutate(), busy: isPending }
}
