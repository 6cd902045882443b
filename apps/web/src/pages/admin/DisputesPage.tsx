import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import {
  formatCents,
  parseDollars,
  partialRefundRange,
  resolutionInput,
  SERVICE_TERMS,
  type Answer,
} from '@romp/shared'
import { Page } from '../../components/layout/Page'
import { ActionDialog } from '../../components/ui/ActionDialog'
import { Field } from '../../components/ui/Field'
import { ItemCard } from '../../components/ui/ItemCard'
import { Queue } from '../../components/ui/Queue'
import { formatTime } from '../../lib/format'
import { request } from '../../services/http'

type Disputed = Answer<'resolveDispute'>

const TABS = [
  { status: 'open', label: 'Open', empty: 'Problems that owners report on a booking appear here.' },
  { status: 'resolved', label: 'Settled', empty: 'No dispute has been settled yet.' },
] as const

const OUTCOMES = { full: 'Full refund', partial: 'Partial refund', none: 'No refund' }
const GONE = 'A deleted account'

export function DisputesPage() {
  return (
    <Page title="Disputes" about="The provider’s payout is held until you settle.">
      <Queue tabs={TABS} load={(query) => request('listDisputes', { query })}>
        {(booking, status) => <Dispute booking={booking} isOpen={status === 'open'} />}
      </Queue>
    </Page>
  )
}

function Dispute({ booking, isOpen }: { booking: Disputed; isOpen: boolean }) {
  const { dispute, timeZone, review } = booking
  const [owner, provider] = [booking.owner?.displayName, booking.provider?.displayName]
  const split = `${formatCents(booking.refundCents)} refund · ${formatCents(booking.providerCents)} to the provider · ${formatCents(booking.keptFeeCents)} fee`
  return (
    <ItemCard
      title={`${SERVICE_TERMS[booking.service].label} · ${formatCents(booking.chargedCents)}`}
      subtitle={`Opened ${formatTime(dispute?.openedAt ?? booking.createdAt)}`}
      facts={{
        Owner: [owner ?? GONE, booking.dogName].filter(Boolean).join(', with '),
        Provider: provider ?? GONE,
        When: `${formatTime(booking.start, timeZone)} to ${formatTime(booking.end, timeZone)}, local time`,
        'Booking notes': booking.notes,
        Review: review && `${review.stars} of 5. ${review.text}`,
        Problem: dispute?.reason,
        Outcome: dispute?.outcome && OUTCOMES[dispute.outcome],
        Money: !isOpen && split,
        Note: dispute?.note,
      }}
      actions={isOpen && <Settle booking={booking} />}
    />
  )
}

function Settle({ booking }: { booking: Disputed }) {
  const range = partialRefundRange(booking.chargedCents, booking.minRefundCents)
  const schema = resolutionInput
    .extend({
      outcome: z.string().min(1, 'Choose an outcome').pipe(resolutionInput.shape.outcome),
      refundCents: z
        .string()
        .optional()
        .transform((typed = '') => parseDollars(typed) ?? undefined),
    })
    .refine(({ outcome, refundCents }) => outcome !== 'partial' || range.holds(refundCents), {
      path: ['refundCents'],
      error: range.hint,
    })
  return (
    <ActionDialog
      label="Settle"
      tone="primary"
      title="Settle this dispute"
      description={`The owner paid ${formatCents(booking.chargedCents)}. What is not refunded goes to the provider, less the fee. This cannot be undone.`}
      schema={schema}
      act={(body) => request('resolveDispute', { params: booking, body })}
      done="Dispute settled"
    >
      <Field name="outcome" label="Outcome" options={{ '': 'Choose one', ...OUTCOMES }} />
      <RefundField help={range.hint} />
      <Field name="note" label="Note" help="Both sides read this." rows={3} />
    </ActionDialog>
  )
}

function RefundField({ help }: { help: string }) {
  if (useWatch({ name: 'outcome' }) !== 'partial') return null
  return <Field name="refundCents" label="Refund, in dollars" help={help} inputMode="decimal" />
}
