import type { SubscriptionStatus } from '@romp/shared'
import { Button, Row, Text } from '@/components/ui'
import { useBilling } from '@/hooks/api/premium'
import { useOnline } from '@/services/online'

export function BillingButtons({ status: { isPremium, billing } }: { status: SubscriptionStatus }) {
  const online = useOnline()
  const subscribe = useBilling('subscribe')
  const manage = useBilling('manage')
  const restore = useBilling('restore')
  const main = isPremium ? manage : subscribe
  return (
    <>
      <Text variant="small" color="textSecondary" center>
        {billing === 'local'
          ? 'This is test billing: no money moves.'
          : 'Premium is not on sale here yet.'}
      </Text>
      <Row>
        <Button
          variant="outline"
          label="Restore"
          busy={restore.isPending}
          disabled={!online}
          onPress={() => restore.mutate()}
        />
        <Button
          style={{ flex: 1 }}
          variant={isPremium ? 'tinted' : 'primary'}
          label={isPremium ? 'Manage' : 'Subscribe'}
          busy={main.isPending}
          disabled={!online || (!isPremium && !billing)}
          onPress={() => main.mutate()}
        />
      </Row>
    </>
  )
}
