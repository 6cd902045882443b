import { shareOf } from '@romp/shared'
import type { Context } from '../../context'
import { ledgerEntries, type BookingRow, type LedgerKind } from '../../db/schema/bookings'

export async function enter(
  ctx: Context,
  { id: bookingId }: BookingRow,
  kind: LedgerKind,
  cents: number,
  ref?: string,
): Promise<void> {
  if (cents === 0) return
  await ctx.db
    .insert(ledgerEntries)
    .values({ bookingId, kind, cents, ref, createdAt: ctx.clock.now() })
}

/** Books the kept fee, and the shelters' share of it. */
export async function enterFee(ctx: Context, booking: BookingRow): Promise<void> {
  const { keptFeeCents } = booking
  const shelterCents = shareOf(keptFeeCents, ctx.settings.SHELTER_SHARE_PERCENT, 100)
  await enter(ctx, booking, 'fee', keptFeeCents)
  await enter(ctx, booking, 'shelter', shelterCents)
}
