import type { Booking } from '@romp/shared'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactElement } from 'react'
import { AnswerButtons } from '@/components/bookings/AnswerButtons'
import { BookingSummary } from '@/components/bookings/BookingCard'
import { CardList } from '@/components/bookings/CardList'
import { PaymentsNote } from '@/components/bookings/PaymentsNote'
import { formatMoment } from '@/components/bookings/times'
import { Card, EmptyState, Stack, Text, Touchable } from '@/components/ui'
import { usePages } from '@/hooks/api'
import { useAppNavigation } from '@/navigation'

function RequestCard({ booking }: { booking: Booking }) {
  const { id, notes, providerCents, dueAt, timeZone } = booking
  const navigation = useAppNavigation()
  return (
    <Card>
      <Stack>
        <Touchable wide onPress={() => navigation.navigate('BookingStatus', { bookingId: id })}>
          <Stack gap="sm">
            <BookingSummary booking={booking} cents={providerCents} />
            {!!notes && (
              <Text variant="small" numberOfLines={3}>
                {notes}
              </Text>
            )}
            <Text variant="small" color="textSecondary">
              {dueAt && `Answer by ${formatMoment(dueAt, timeZone)}`}
            </Text>
          </Stack>
        </Touchable>
        <AnswerButtons key={id} booking={booking} />
      </Stack>
    </Card>
  )
}

export function RequestList({ header }: { header: ReactElement }) {
  return (
    <CardList
      query={usePages('listBookingRequests', { query: {} }, { persist: true })}
      header={
        <>
          {header}
          <PaymentsNote />
        </>
      }
      keyOf={({ id }) => id}
      renderCard={(booking) => <RequestCard booking={booking} />}
      empty={
        <EmptyState
          icon={Inbox}
          title="No requests waiting"
          help="The ones you accept are in My bookings."
        />
      }
    />
  )
}
