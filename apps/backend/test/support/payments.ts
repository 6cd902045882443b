import type {
  Movement,
  PaymentAnswer,
  PaymentOrder,
  PaymentService,
} from '../../src/services/payments/payment-service'

/**
 * `refuse` says no. `down` throws before acting. `timeout` never acts or answers. `lost` acts and
 * then throws. `late` acts, and answers only at `answerLate`, after the caller has given up.
 */
export const PAYMENT_FAULTS = ['refuse', 'down', 'timeout', 'lost', 'late'] as const
export type PaymentFault = (typeof PAYMENT_FAULTS)[number]

/** A payment service that keeps its own books, honours idempotency keys, and fails on request. */
export class FakePayments implements PaymentService {
  timeoutMs = 5
  /** Runs after money has moved and before the caller hears of it. */
  afterMoving?: (movement: Movement) => unknown

  private readonly answers = new Map<string, { order: PaymentOrder; answer: PaymentAnswer }>()
  private readonly moves: (PaymentOrder & { movement: Movement })[] = []
  private faults: { fault: PaymentFault; movement?: Movement }[] = []
  private lateAnswers: (() => void)[] = []
  /** Keys that were sent again with another amount or subject. */
  readonly misusedKeys: string[] = []

  authorize = (order: PaymentOrder) => this.take('authorize', order)
  capture = (order: PaymentOrder) => this.take('capture', order)
  release = (order: PaymentOrder) => this.take('release', order)
  refund = (order: PaymentOrder) => this.take('refund', order)
  payout = (order: PaymentOrder) => this.take('payout', order)
  openPayoutAccount = () => Promise.resolve<PaymentAnswer>({ ok: true, ref: 'account' })

  /** Spoils the next call, or the next of one kind. */
  failNext(fault: PaymentFault, movement?: Movement) {
    this.faults.push({ fault, movement })
  }

  answerLate() {
    for (const answer of this.lateAnswers.splice(0)) answer()
  }

  recover() {
    this.faults = []
    this.afterMoving = undefined
    this.answerLate()
  }

  /** What really moved for one booking, in order, such as `['authorize 4000', 'capture 4000']`. */
  movedFor = (bookingId: string) =>
    this.moves.filter(({ key }) => key.startsWith(bookingId)).map((m) => `${m.movement} ${m.cents}`)

  /** The bookings that one payer's money was ever held for. */
  heldFor = (payerId: string) =>
    this.moves.filter(({ subject }) => subject === payerId).map(({ key }) => key.slice(0, 36))

  private async take(movement: Movement, order: PaymentOrder): Promise<PaymentAnswer> {
    const index = this.faults.findIndex((each) => (each.movement ?? movement) === movement)
    const fault = index < 0 ? undefined : this.faults.splice(index, 1)[0]?.fault
    if (fault === 'down') throw new Error('The payment service is down')
    if (fault === 'timeout') return new Promise(() => {})

    const first = this.answers.get(order.key)
    if (first && (first.order.cents !== order.cents || first.order.subject !== order.subject)) {
      this.misusedKeys.push(order.key)
    }
    const fresh: PaymentAnswer =
      fault === 'refuse' ? { ok: false, reason: 'Declined' } : { ok: true, ref: `ref ${order.key}` }
    const answer = first?.answer ?? fresh
    if (!first) {
      this.answers.set(order.key, { order, answer })
      if (answer.ok) this.moves.push({ ...order, movement })
      await this.afterMoving?.(movement)
    }
    if (fault === 'lost') throw new Error('The answer was lost')
    if (fault === 'late') await new Promise<void>((resolve) => this.lateAnswers.push(resolve))
    return answer
  }
}
