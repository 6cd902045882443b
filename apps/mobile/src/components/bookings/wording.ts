import {
  formatCents,
  SERVICE_TERMS,
  type Booking,
  type BookingRole,
  type BookingState,
} from '@romp/shared'
import type { BadgeProps } from '@/components/ui'
import { plural } from '@/lib/format'
import { FEE_LABEL, type MoneyLine } from './MoneyCard'
import { formatMoment } from './times'

export const STATE_BADGE: Record<BookingState, BadgeProps> = {
  requested: { label: 'Requested', tone: 'warning' },
  accepted: { label: 'Awaiting payment', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  in_progress: { label: 'In progress', tone: 'success' },
  completed: { label: 'Completed' },
  cancelled: { label: 'Cancelled' },
  declined: { label: 'Declined' },
  disputed: { label: 'Problem reported', tone: 'danger' },
}

export function titleOf({ service, nights, sessions }: Booking): string {
  if (sessions) return `${sessions}-session package`
  return SERVICE_TERMS[service].label + (nights ? `, ${plural(nights, 'night')}` : '')
}

/** The viewer's side of a booking, and who is on the other. */
export function sideOf(booking: Booking, userId: string) {
  const role: BookingRole = booking.ownerId === userId ? 'owner' : 'provider'
  const other = role === 'owner' ? booking.provider : booking.owner
  return { role, other, name: other?.displayName ?? 'A former member' }
}

type Side = ReturnType<typeof sideOf>

/** Where the booking stands, and what happens next. */
export function statusOf(booking: Booking, { role, name }: Side): string {
  const { dueAt, timeZone, endedBy, funds } = booking
  const isOwner = role === 'owner'
  const due = dueAt && formatMoment(dueAt, timeZone)
  const ender = endedBy === role ? 'You' : name
  switch (booking.state) {
    case 'requested':
      return isOwner
        ? `${name} has until ${due} to answer. You are charged only if they accept.`
        : `Answer by ${due}, or it is declined for you.`
    case 'accepted':
      if (funds === 'capturing') return 'Accepted. The payment is being confirmed.'
      return isOwner
        ? `${name} accepted, but your payment did not go through. Pay by ${due} to keep the booking.`
        : `The payment did not go through. ${name} has until ${due} to pay.`
    case 'paid':
      return 'This booking is confirmed and protected.'
    case 'in_progress':
      return booking.sessions ? 'It is completed with its last session.' : `It ends ${due}.`
    case 'completed':
      if (!due) return 'This booking is over.'
      return booking.actions.includes('dispute')
        ? `If something went wrong, report it by ${due}.`
        : `The payout is held until ${due}.`
    case 'disputed':
      return 'The payout is held while we look into it. We will tell you both what we decide.'
    case 'cancelled':
      return endedBy === 'system' ? 'It was not paid in time.' : `${ender} cancelled this booking.`
    case 'declined':
      return endedBy === 'system'
        ? 'It was not answered in time.'
        : `${ender} declined this request.`
  }
}

export function moneyOf(booking: Booking, { role, name }: Side) {
  const { amountCents, chargedCents, refundCents, keptFeeCents, providerCents } = booking
  const parts: MoneyLine[] = [
    { label: booking.refundedAt ? 'Refunded' : 'To be refunded', cents: refundCents },
    { label: role === 'owner' ? `To ${name}` : 'You earn', cents: providerCents },
    { label: FEE_LABEL, cents: keptFeeCents },
  ].filter(({ cents }) => cents > 0)
  const total =
    booking.endedBy || chargedCents > 0
      ? { label: 'Total charged', cents: chargedCents }
      : { label: 'Total, not charged yet', cents: amountCents }
  return { parts, total }
}

/** What cancelling now would cost, said before it is done. */
export function cancellationOf(booking: Booking, { role, name }: Side): string {
  const { chargedCents, cancelRefundCents } = booking
  const charged = formatCents(chargedCents)
  if (chargedCents === 0) return 'Nothing will be charged.'
  if (role === 'provider') return `${name} gets all ${charged} back, and you earn nothing.`
  if (cancelRefundCents === chargedCents) return `You get all ${charged} back.`
  const why = booking.sessions
    ? 'Unused sessions are refunded, and half of one that is under 24 hours away.'
    : 'It starts in under 24 hours, so the refund is half.'
  return `You get ${formatCents(cancelRefundCents ?? 0)} of ${charged} back. ${why}`
}
