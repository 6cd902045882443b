import { BOOKING_FEE_PERCENT, type ProviderApplication } from '@romp/shared'
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import { useState } from 'react'
import { EarningList } from '@/components/providers/EarningList'
import { RequestList } from '@/components/providers/RequestList'
import { VerificationCard } from '@/components/providers/VerificationCard'
import { EmptyState, QueryView, Screen, Segmented } from '@/components/ui'
import { useMyProvider } from '@/hooks/api/providers'
import type { ScreenProps } from '@/navigation'

const VIEWS = [
  { value: 'requests', label: 'Requests' },
  { value: 'earnings', label: 'Earnings' },
] as const

function Desk({ profile }: { profile: ProviderApplication }) {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('requests')
  const header = (
    <>
      <VerificationCard profile={profile} />
      <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />
    </>
  )
  if (view === 'requests') return <RequestList header={header} />
  return <EarningList header={header} hasPayoutAccount={profile.payoutAccountId !== null} />
}

export function ProviderModeScreen({ navigation }: ScreenProps<'ProviderMode'>) {
  const invitation = (
    <EmptyState
      icon={BriefcaseBusiness}
      title="Work as a sitter or trainer"
      help={`Set your own rates, get verified, and keep ${100 - BOOKING_FEE_PERCENT}% of each booking.`}
      action={{
        label: 'Set up your profile',
        onPress: () => navigation.navigate('ProviderEditor'),
      }}
    />
  )
  return (
    <Screen scroll={false}>
      <QueryView query={useMyProvider()}>
        {({ profile }) => (profile ? <Desk profile={profile} /> : invitation)}
      </QueryView>
    </Screen>
  )
}
