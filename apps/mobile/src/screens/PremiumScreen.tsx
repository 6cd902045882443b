import { BillingButtons } from '@/components/premium/BillingButtons'
import { Perks } from '@/components/premium/Perks'
import { PlanCard } from '@/components/premium/PlanCard'
import { QueryView, Screen } from '@/components/ui'
import { useSubscription } from '@/hooks/api/premium'

export function PremiumScreen() {
  const subscription = useSubscription()
  return (
    <Screen
      offline="Offline · billing needs a connection"
      footer={subscription.data && <BillingButtons status={subscription.data} />}
    >
      <QueryView query={subscription}>
        {(status) => (
          <>
            <PlanCard status={status} />
            <Perks status={status} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
