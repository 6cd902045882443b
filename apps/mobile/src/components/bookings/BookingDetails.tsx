import type { Booking, DisputeOutcome } from '@romp/shared'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { MessageButton } from '@/components/chat/MessageButton'
import { Stars } from '@/components/providers/Rating'
import { Avatar, Card, ListRow, Row, RowGroup, Section, Stack, Text } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useAppNavigation } from '@/navigation'
import { BookingActions } from './BookingActions'
import { BookingBadges } from './BookingCard'
import { MoneyCard } from './MoneyCard'
import { PaymentsNote } from './PaymentsNote'
import { Sessions } from './Sessions'
import { formatSlot, zoneNote } from './times'
import { moneyOf, sideOf, statusOf, titleOf } from './wording'

const DECISION: Record<DisputeOutcome, string> = {
  full: 'We decided on a full refund.',
  partial: 'We decided on a partial refund.',
  none: 'We decided on no refund.',
}

export function BookingDetails({ booking }: { booking: Booking }) {
  const { sessions, timeZone, dogId, dogName, notes, dispute, review } = booking
  const navigation = useAppNavigation()
  const side = sideOf(booking, useMe().id)
  const { role, other, name } = side
  const note = zoneNote(timeZone)
  return (
    <>
      <Stack gap="xs">
        <Row>
          <BookingBadges booking={booking} />
        </Row>
        <Text variant="section" role="heading" aria-level={2}>
          {titleOf(booking)}
        </Text>
        <Text color="textSecondary" role="status">
          {statusOf(booking, side)}
        </Text>
        {!!note && (
          <Text variant="small" color="textSecondary">
            {note}
          </Text>
        )}
      </Stack>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} url={other?.avatarUrl} />}
          title={name}
          subtitle={role === 'owner' ? 'Provider' : 'Owner'}
          onPress={
            other ? () => navigation.navigate('UserProfile', { userId: other.id }) : undefined
          }
        />
        {!sessions && <ListRow icon={CalendarDays} title={formatSlot(booking, timeZone)} />}
        {!!dogId && !!dogName && (
          <ListRow
            icon={PawPrint}
            title={dogName}
            onPress={() => navigation.navigate('DogProfile', { dogId })}
          />
        )}
        {!!notes && (
          <Stack padding="lg" gap="none">
            <Text variant="small" color="textSecondary">
              Notes
            </Text>
            <Text>{notes}</Text>
          </Stack>
        )}
      </RowGroup>
      {!!sessions && <Sessions booking={booking} />}
      <Stack gap="sm">
        <MoneyCard {...moneyOf(booking, side)} />
        <PaymentsNote />
      </Stack>
      {dispute && (
        <Section title="Reported problem">
          <Card>
            <Stack gap="sm">
              <Text>{dispute.reason}</Text>
              {dispute.outcome && <Text bold>{DECISION[dispute.outcome]}</Text>}
              {!!dispute.note && <Text color="textSecondary">{dispute.note}</Text>}
            </Stack>
          </Card>
        </Section>
      )}
      {review && (
        <Section title={role === 'owner' ? 'Your review' : 'Their review'}>
          <Card>
            <Stack gap="sm">
              <Stars stars={review.stars} />
              {!!review.text && <Text>{review.text}</Text>}
            </Stack>
          </Card>
        </Section>
      )}
      <Stack gap="sm">
        <BookingActions booking={booking} />
        {other && <MessageButton userId={other.id} />}
      </Stack>
    </>
  )
}
