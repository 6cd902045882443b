import { formatCents, type Booking } from '@romp/shared'
import Zap from 'lucide-react-native/icons/zap'
import { Avatar, Badge, Card, Row, Stack, Text, type BadgeProps } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useAppNavigation } from '@/navigation'
import { formatMoment, formatSlot } from './times'
import { sideOf, STATE_BADGE, titleOf } from './wording'

export function BookingBadges({ booking, badge }: Pick<Props, 'booking' | 'badge'>) {
  return (
    <Row wrap grow>
      <Badge {...(badge ?? STATE_BADGE[booking.state])} />
      {booking.priority && booking.state === 'requested' && (
        <Badge label="Priority" tone="primary" icon={Zap} />
      )}
    </Row>
  )
}

interface Props {
  booking: Booking
  /** In place of the state. */
  badge?: BadgeProps
  /** The provider's share, in place of the price. */
  cents?: number
}

export function BookingSummary({ booking, badge, cents }: Props) {
  const { sessions, start, timeZone, dogName, amountCents } = booking
  const { role, other, name } = sideOf(booking, useMe().id)
  const who = role === 'owner' ? [dogName, `with ${name}`] : [dogName, `for ${name}`]
  return (
    <Stack gap="sm">
      <Row>
        <BookingBadges booking={booking} badge={badge} />
        <Text bold>
          {cents !== undefined && (
            <Text variant="small" color="textSecondary">
              You earn{' '}
            </Text>
          )}
          {formatCents(cents ?? amountCents)}
        </Text>
      </Row>
      <Row gap="md" align="flex-start">
        <Avatar name={name} url={other?.avatarUrl} />
        <Stack grow gap="none">
          <Text bold>{titleOf(booking)}</Text>
          <Text variant="small" numberOfLines={2}>
            {who.filter(Boolean).join(', ')}
          </Text>
          <Text variant="small" color="textSecondary">
            {sessions ? `From ${formatMoment(start, timeZone)}` : formatSlot(booking, timeZone)}
          </Text>
        </Stack>
      </Row>
    </Stack>
  )
}

export function BookingCard(props: Props) {
  const navigation = useAppNavigation()
  return (
    <Card onPress={() => navigation.navigate('BookingStatus', { bookingId: props.booking.id })}>
      <BookingSummary {...props} />
    </Card>
  )
}
