/** Applies the shared state machine to a locked booking. Nothing here calls the payment service. */
import {
  cancellationRefund,
  nextDeadline,
  splitCharge,
  stateAfter,
  unusedRefund,
  type BookingActor,
  type BookingEvent,
  type BookingRole,
  type BookingState,
  type DeadlineEvent,
} from '@romp/shared'
import { transact, type Context } from '../../context'
import { notFound, Refusal } from '../../errors'
import { freeSlots } from './calendar'
import { enterFee } from './ledger'
import { announce } from './notices'
import { lockBooking, saveBooking, type BookingChange, type BookingRecord } from './record'

const STANDING: Record<BookingState, string> = {
  requested: 'has not been accepted yet',
  accepted: 'is waiting for its payment',
  paid: 'is paid for and has not started',
  in_progress: 'is under way',
  completed: 'is over',
  cancelled: 'was cancelled',
  declined: 'was declined or has expired',
  disputed: 'is being looked into',
}

export const wrongState = ({ state }: BookingRecord) =>
  new Refusal('conflict', `That can't be done now: this booking ${STANDING[state]}`, {
    reason: 'wrong_state',
  })

/** The only way that a booking's state changes. */
export async function move(
  ctx: Context,
  booking: BookingRecord,
  event: BookingEvent,
  actor: BookingActor,
  change: BookingChange = {},
): Promise<BookingRecord> {
  const state = stateAfter(booking, event, actor, ctx.clock.now())
  if (!state) throw wrongState(booking)
  const moved = await saveBooking(ctx, booking, { ...change, state })
  if (moved.settledAt && !booking.settledAt) await enterFee(ctx, moved)
  if (moved.settledAt || moved.endedBy) await freeSlots(ctx, moved)
  await announce(ctx, moved, event)
  return moved
}

/** Makes the split of the charge final, which lets the refund and the payout go. */
export const settlement = (chargedCents: number, refundCents: number, at: Date) => ({
  ...splitCharge(chargedCents, refundCents),
  settledAt: chargedCents > 0 ? at : null,
})

export function cancel(ctx: Context, booking: BookingRecord, by: BookingRole) {
  const now = ctx.clock.now()
  const split = settlement(booking.chargedCents, cancellationRefund(booking, by, now), now)
  return move(ctx, booking, 'cancel', by, { ...split, endedBy: by })
}

function effectOf(booking: BookingRecord, event: DeadlineEvent, at: Date): BookingChange {
  switch (event) {
    case 'expire':
      return { ...settlement(0, 0, at), endedBy: 'system' }
    case 'start':
      return {}
    case 'finish':
      return { ...splitCharge(booking.chargedCents, unusedRefund(booking, at)), completedAt: at }
    case 'settle':
      return { settledAt: at }
  }
}

/** Applies, in order and as of its own time, each deadline that has passed. */
export async function catchUp(ctx: Context, booking: BookingRecord): Promise<BookingRecord> {
  const deadline = nextDeadline(booking)
  if (!deadline || deadline.at > ctx.clock.now()) return booking
  const { event, at } = deadline
  return catchUp(ctx, await move(ctx, booking, event, 'system', effectOf(booking, event, at)))
}

/** Runs `work` in a transaction, on the booking as it stands now that its deadlines are applied. */
export function withBooking<Result>(
  ctx: Context,
  id: string,
  work: (ctx: Context, booking: BookingRecord) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, id)
    if (!booking) throw notFound('booking')
    return work(ctx, await catchUp(ctx, booking))
  })
}
