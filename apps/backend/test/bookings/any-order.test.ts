import { randomUUID } from 'node:crypto'
import { eq, sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { DAY, HOUR, type BookingState } from '@romp/shared'
import { bookings } from '../../src/db/schema/bookings'
import { Refusal } from '../../src/errors'
import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  payBooking,
} from '../../src/services/bookings/bookings'
import { disputeBooking, resolveDispute } from '../../src/services/bookings/disputes'
import { requestBooking } from '../../src/services/bookings/requests'
import { scheduleSession } from '../../src/services/bookings/sessions'
import { applyDeadlines, makeDuePayments } from '../../src/services/bookings/sweeps'
import { saveProvider } from '../../src/services/providers/profiles'
import {
  bookingPair,
  fakePayments,
  ledgerOf,
  signUpAdmin,
  slotIn,
  TRAINER_OFFER,
} from '../support/bookings'
import { PAYMENT_FAULTS } from '../support/payments'
import { serverForFile } from '../support/use-server'

const server = await serverForFile({ settings: { LOG_LEVEL: 'error' } })
const { ctx } = server
const admin = await signUpAdmin(server)
const { owner, provider } = await bookingPair(server, TRAINER_OFFER)
await provider.call('setUpPayouts')

/** Written out here, apart from the table that the server uses. */
const LEGAL: Record<BookingState, BookingState[]> = {
  requested: ['accepted', 'declined', 'cancelled'],
  accepted: ['paid', 'cancelled'],
  paid: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled', 'disputed'],
  completed: ['disputed'],
  disputed: ['completed', 'in_progress'],
  cancelled: [],
  declined: [],
}

// One request can pass through several states, so the database itself notes each change.
await ctx.db.execute(sql`
  create table state_changes (before text, after text);
  create function note_change() returns trigger language plpgsql as $$
    begin insert into state_changes values (old.state, new.state); return null; end $$;
  create trigger note_change after update on bookings
    for each row when (old.state <> new.state) execute function note_change()`)

async function sweep() {
  await applyDeadlines(ctx, server.clock.now())
  await makeDuePayments(ctx, server.clock.now())
}

const ACTS = {
  accept: (id: string) => acceptBooking(ctx, provider.id, id),
  decline: (id: string) => declineBooking(ctx, provider.id, id),
  pay: (id: string) => payBooking(ctx, owner.id, id),
  ownerCancels: (id: string) => cancelBooking(ctx, owner.id, id),
  providerCancels: (id: string) => cancelBooking(ctx, provider.id, id),
  schedule: (id: string) => scheduleSession(ctx, owner.id, id, slotIn(server, 30)),
  dispute: (id: string) => disputeBooking(ctx, owner.id, id, 'A problem'),
  refundAll: (id: string) => resolveDispute(ctx, admin.id, id, { outcome: 'full', note: '' }),
  refundNothing: (id: string) => resolveDispute(ctx, admin.id, id, { outcome: 'none', note: '' }),
  refundSome: (id: string) =>
    resolveDispute(ctx, admin.id, id, { outcome: 'partial', refundCents: 777, note: '' }),
  sweep,
}

const act = (weight: number, ...names: (keyof typeof ACTS)[]) => ({
  weight,
  arbitrary: fc.constantFrom(...names),
})

/** Weighted, since most orders would otherwise end at an early cancellation. */
const step = fc.record({
  hours: fc.constantFrom(0, 0, 0, 1, 1, 2, 10, 24, 48),
  fault: fc.option(fc.constantFrom(...PAYMENT_FAULTS), { freq: 2 }),
  name: fc.oneof(
    act(2, 'accept'),
    act(4, 'dispute'),
    act(4, 'pay', 'schedule', 'sweep'),
    act(3, 'refundAll', 'refundSome', 'refundNothing'),
    act(2, 'decline', 'ownerCancels', 'providerCancels'),
  ),
})

const story = fc.record({
  cents: fc.integer({ min: 1, max: 20_000 }),
  service: fc.constantFrom('session', 'package'),
  inHours: fc.constantFrom(1, 3, 24, 60),
  faults: fc.array(fc.constantFrom(...PAYMENT_FAULTS), { maxLength: 1 }),
  isAcceptedAtOnce: fc.constantFrom(true, true, false),
  steps: fc.array(step, { minLength: 3, maxLength: 9 }),
})

/** Many steps are out of turn, and must be refused. Any other failure fails the test. */
const unlessRefused = (attempt: Promise<unknown>) =>
  attempt.catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error
  })

test('in any order of actions, deadlines and payment failures, every change is legal and every cent is accounted for', async () => {
  const property = fc.asyncProperty(
    story,
    async ({ cents, service, inHours, steps, ...opening }) => {
      const payments = fakePayments(server)
      const prices = { rates: { session: cents }, packages: [{ sessions: 2, priceCents: cents }] }
      await saveProvider(ctx, provider.id, { ...TRAINER_OFFER, ...prices })
      const wish = {
        clientId: randomUUID(),
        providerId: provider.id,
        dogId: owner.dog.id,
        notes: '',
      }
      const find = async () =>
        (await ctx.db.select().from(bookings).where(eq(bookings.clientId, wish.clientId)))[0]

      for (const fault of opening.faults)
        payments.failNext(fault, inHours === 60 ? 'authorize' : 'capture')
      await unlessRefused(
        requestBooking(ctx, owner.id, { ...wish, service, ...slotIn(server, inHours) }),
      )
      const id = (await find())?.id ?? randomUUID()
      if (opening.isAcceptedAtOnce) await unlessRefused(ACTS.accept(id))
      for (const { hours, fault, name } of steps) {
        server.clock.advance(hours * HOUR)
        if (fault) payments.failNext(fault)
        await unlessRefused(ACTS[name](id))
      }

      payments.recover()
      await unlessRefused(ACTS.refundNothing(id))
      server.clock.advance(200 * DAY)
      await sweep()
      // A refusal that was lost is learnt by one sweep, and tried afresh by the next.
      server.clock.advance(HOUR)
      await sweep()

      const booking = await find()
      const moved = payments.movedFor(id)
      expect(payments.misusedKeys).toEqual([])
      if (!booking) return void expect(moved).toEqual([])
      const { chargedCents, refundCents, keptFeeCents, providerCents } = booking
      const { charge = 0, refund = 0, fee = 0, payout = 0 } = await ledgerOf(server, booking)
      expect(booking).toMatchObject({ dueAt: null, paymentDueAt: null })
      expect(refund + fee + payout).toBe(charge)
      expect([charge, refund, fee, payout]).toEqual([
        chargedCents,
        refundCents,
        keptFeeCents,
        providerCents,
      ])
      const settling = charge ? { capture: cents, refund, payout } : { release: cents }
      const expected = Object.entries({ authorize: cents, ...settling }).filter(
        ([, sum]) => sum > 0,
      )
      expect(moved).toEqual(expected.map((entry) => entry.join(' ')))
    },
  )
  await fc.assert(property, { seed: 7, numRuns: 70 })

  // Equality also shows that the stories reached every legal change.
  const { rows } = await ctx.db.execute<{ change: string }>(
    sql`select distinct before || ' > ' || after as change from state_changes`,
  )
  const legal = Object.entries(LEGAL).flatMap(([from, tos]) => tos.map((to) => `${from} > ${to}`))
  expect(rows.map(({ change }) => change).sort()).toEqual(legal.sort())
})
