import { createHash } from 'node:crypto'
import { SECOND } from '@romp/shared'
import { perServer, type Context } from '../../context'
import { Refusal } from '../../errors'

/** Only a definite answer. When the outcome is unknown, the call throws or never returns. */
export type PaymentAnswer = { ok: true; ref: string } | { ok: false; reason: string }

export interface PaymentOrder {
  /** A call that repeats a key must repeat the first answer and move nothing. */
  key: string
  cents: number
  /** The payer's id for `authorize`, the payout account for `payout`, else the authorisation's `ref`. */
  subject: string
}

export type Movement = 'authorize' | 'capture' | 'release' | 'refund' | 'payout'

export interface PaymentService extends Record<
  Movement,
  (order: PaymentOrder) => Promise<PaymentAnswer>
> {
  openPayoutAccount(request: { key: string; userId: string }): Promise<PaymentAnswer>
  /** After this long a call's outcome counts as unknown, and it is asked again with the same key. */
  timeoutMs: number
}

/** The `ref` comes from the key, so every node gives the same answer without keeping anything. */
function succeed({ key }: { key: string }): Promise<PaymentAnswer> {
  const digest = createHash('sha256').update(key).digest('hex')
  return Promise.resolve({ ok: true, ref: `local_${digest.slice(0, 20)}` })
}

/** Always succeeds, and moves no money. */
const localPayments: PaymentService = {
  authorize: succeed,
  capture: succeed,
  release: succeed,
  refund: succeed,
  payout: succeed,
  openPayoutAccount: succeed,
  timeoutMs: 8 * SECOND,
}

export const paymentService = perServer((ctx) =>
  ctx.settings.PAYMENTS === 'local' ? localPayments : null,
)

export function requirePayments(ctx: Context): PaymentService {
  const service = paymentService(ctx)
  if (service) return service
  throw new Refusal('unavailable', 'Payments are not set up on this server', {
    reason: 'payments_off',
  })
}

/** Makes one call. Null means that the outcome is unknown. */
export async function askPayments(
  ctx: Context,
  call: (service: PaymentService) => Promise<PaymentAnswer>,
): Promise<PaymentAnswer | null> {
  if (ctx.onCommit) throw new Error('A transaction must not wait for the payment service')
  const service = requirePayments(ctx)
  let timer: NodeJS.Timeout | undefined
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time')), service.timeoutMs)
  })
  try {
    return await Promise.race([call(service), silence])
  } catch (err) {
    ctx.log.warn({ err }, 'A payment call has no known outcome')
    return null
  } finally {
    clearTimeout(timer)
  }
}
