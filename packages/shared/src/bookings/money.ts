export const BOOKING_FEE_PERCENT = 15

/** `parts / whole` of an amount, in whole cents. Halves round up, and no float is ever inexact. */
export const shareOf = (cents: number, parts: number, whole: number) =>
  Math.floor((2 * cents * parts + whole) / (2 * whole))

export const bookingFee = (cents: number) => shareOf(cents, BOOKING_FEE_PERCENT, 100)

/** Divides a charge three ways. The fee is taken only from what is not refunded. */
export function splitCharge(chargedCents: number, refundCents: number) {
  const keptCents = chargedCents - refundCents
  const keptFeeCents = bookingFee(keptCents)
  return { refundCents, keptFeeCents, providerCents: keptCents - keptFeeCents }
}

/** 123456 is "$1,234.56". */
export function formatCents(cents: number): string {
  const dollars = Math.floor(cents / 100).toLocaleString('en-US')
  return `$${dollars}.${String(cents % 100).padStart(2, '0')}`
}

/** Reads typed dollars such as "40", "$33.33" or "12,5". Null when it is not such an amount. */
export function parseDollars(typed: string): number | null {
  const match = /^\$?(\d{1,9})(?:[.,](\d{0,2}))?$/.exec(typed.trim())
  return match && Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'))
}

/** What an admin may give as a partial refund: something, but not everything. */
export function partialRefundRange(chargedCents: number, minRefundCents: number) {
  const [least, most] = [Math.max(1, minRefundCents), Math.max(0, chargedCents - 1)]
  return {
    holds: (cents = 0) => cents >= least && cents <= most,
    hint: `Enter from ${formatCents(least)} to ${formatCents(most)}`,
  }
}
