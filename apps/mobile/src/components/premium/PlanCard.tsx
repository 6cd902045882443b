import { formatCents, PRODUCT_NAME, type SubscriptionStatus } from '@romp/shared'
import { FounderBadge } from '@/components/rescue/FounderBadge'
import { Card, Stack, Text } from '@/components/ui'
import { formatDate, plural } from '@/lib/format'

function standingOf({ state, periodEnd }: SubscriptionStatus): string {
  if (!periodEnd) return 'Cancel at any time.'
  const day = formatDate(periodEnd)
  if (state === 'renewing') return `Renews on ${day}.`
  return state === 'ending'
    ? `Cancelled. Your perks last until ${day}.`
    : `Your Premium ended on ${day}.`
}

function numbersLeft({ foundersLeft, charterLeft }: SubscriptionStatus): string {
  if (foundersLeft === 0) return 'Every founder number has been taken'
  const charter = charterLeft > 0 ? `, ${charterLeft} of them Charter` : ''
  return `${plural(foundersLeft, 'founder number')} left${charter}`
}

export function PlanCard({ status }: { status: SubscriptionStatus }) {
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="title">
          {status.isPremium ? 'You have Premium' : `${PRODUCT_NAME} Premium`}
        </Text>
        <Text color="textSecondary">
          <Text variant="hero">{formatCents(status.priceCents)}</Text> a month
        </Text>
        <Text color="textSecondary">{standingOf(status)}</Text>
        <FounderBadge founderNo={status.founderNo} charter={status.charter} />
        <Text variant="small" bold color={status.founderNo === null ? 'link' : 'textSecondary'}>
          {numbersLeft(status)}
        </Text>
      </Stack>
    </Card>
  )
}
