import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { max } from 'date-fns'
import { instantIn, PACKAGE_DAYS, packageEndsAt, slotFault, type slotInput } from '@romp/shared'
import type { Context } from '../../context'
import { bookingSlots, type SlotRow } from '../../db/schema/bookings'
import { invalid, notFound, Refusal } from '../../errors'
import { canRemove, canSchedule } from './actions'
import { actAs } from './bookings'
import { addSlot, reserveSlots } from './calendar'
import { announce } from './notices'
import { saveBooking, type BookingRecord } from './record'

const saveSlots = (ctx: Context, booking: BookingRecord, slots: SlotRow[]) =>
  saveBooking(ctx, { ...booking, slots }, { end: max(slots.map(({ end }) => end)) })

export const scheduleSession = (
  ctx: Context,
  userId: string,
  id: string,
  input: z.output<typeof slotInput>,
) =>
  actAs(ctx, { userId, only: 'owner' }, id, async (ctx, booking) => {
    const { service, timeZone } = booking
    const start = instantIn(timeZone, input.start)
    const end = instantIn(timeZone, input.end)
    if (booking.slots.some((slot) => +slot.start === +start && +slot.end === +end)) return
    if (!canSchedule(booking)) throw new Refusal('conflict', 'There is no session to schedule')
    const fault = slotFault({ service, start, end }, timeZone, ctx.clock.now())
    if (fault) throw invalid(fault.field, fault.message)
    if (start <= booking.start || end > packageEndsAt(booking)) {
      throw invalid('start', `Choose a time in the ${PACKAGE_DAYS} days after the first session`)
    }

    const added = await addSlot(ctx, booking, { start, end })
    await reserveSlots(ctx, booking, 'The trainer is booked at this time. Choose another.')
    await announce(ctx, await saveSlots(ctx, booking, [...booking.slots, added]), 'schedule', start)
  })

export const removeSession = (ctx: Context, userId: string, id: string, slotId: string) =>
  actAs(ctx, { userId }, id, async (ctx, booking, role) => {
    const slot = booking.slots.find((each) => each.id === slotId)
    if (!slot) throw notFound('session')
    if (!canRemove(booking, slot, role, ctx.clock.now())) {
      throw new Refusal('conflict', 'This session can no longer be moved')
    }
    await ctx.db.delete(bookingSlots).where(eq(bookingSlots.id, slotId))
    const rest = booking.slots.filter((each) => each !== slot)
    await announce(ctx, await saveSlots(ctx, booking, rest), 'unschedule', slot.start)
  })
