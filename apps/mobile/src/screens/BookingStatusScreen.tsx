import { BookingDetails } from '@/components/bookings/BookingDetails'
import { useNoticesSeen } from '@/components/bookings/use-notices-seen'
import { QueryView, Screen } from '@/components/ui'
import { useBooking } from '@/hooks/api/bookings'
import type { ScreenProps } from '@/navigation'

export function BookingStatusScreen({ route }: ScreenProps<'BookingStatus'>) {
  const { bookingId } = route.params
  useNoticesSeen(bookingId)
  return (
    <Screen>
      <QueryView query={useBooking(bookingId)}>
        {(booking) => <BookingDetails key={booking.id} booking={booking} />}
      </QueryView>
    </Screen>
  )
}
