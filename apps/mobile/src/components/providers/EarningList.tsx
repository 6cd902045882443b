import { DISPUTE_WINDOW_HOURS, earningStatus, formatCents, type EarningStatus } from '@romp/shared'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { BookingCard } from '@/components/bookings/BookingCard'
import { CardList } from '@/components/bookings/CardList'
import { PaymentsNote } from '@/components/bookings/PaymentsNote'
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  RowGroup,
  Stack,
  Text,
  type BadgeProps,
} from '@/components/ui'
import { usePages } from '@/hooks/api'
import { useAction } from '@/hooks/api/bookings'
import { setUpPayouts } from '@/hooks/api/providers'

const STATUS: Record<EarningStatus, { badge: BadgeProps; help: string }> = {
  held: {
    badge: { label: 'Held' },
    help: `Until ${DISPUTE_WINDOW_HOURS} hours after a booking ends`,
  },
  due: { badge: { label: 'Due', tone: 'warning' }, help: 'Yours, and not yet sent' },
  paid: { badge: { label: 'Paid', tone: 'success' }, help: 'Sent to your payout account' },
}

function PayoutSetUp() {
  return (
    <Stack gap="sm">
      <Notice tone="warning" text="What you earn waits here until you set up payouts." />
      <Button label="Set up payouts" {...useAction(setUpPayouts)} />
    </Stack>
  )
}

interface Props {
  header: ReactElement
  hasPayoutAccount: boolean
}

export function EarningList({ header, hasPayoutAccount }: Props) {
  const earnings = usePages('listEarnings', { query: {} }, { persist: true })
  const totals = earnings.data?.pages[0]?.totals
  return (
    <CardList
      query={earnings}
      header={
        <>
          {header}
          {hasPayoutAccount ? (
            <Notice tone="success" text="Payouts are set up." />
          ) : (
            <PayoutSetUp />
          )}
          {totals && (
            <RowGroup>
              {earningStatus.options.map((status) => (
                <ListRow
                  key={status}
                  testID={`earnings-${status}`}
                  title={STATUS[status].badge.label}
                  subtitle={STATUS[status].help}
                  trailing={<Text bold>{formatCents(totals[status])}</Text>}
                />
              ))}
            </RowGroup>
          )}
          <PaymentsNote />
        </>
      }
      keyOf={({ id }) => id}
      renderCard={(earning) => (
        <BookingCard
          booking={earning}
          cents={earning.providerCents}
          badge={STATUS[earning.earningStatus].badge}
        />
      )}
      empty={
        <EmptyState icon={Wallet} title="No earnings yet" help="Each paid booking shows here." />
      }
    />
  )
}
