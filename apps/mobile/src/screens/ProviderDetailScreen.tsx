import { PROVIDER_KIND_LABEL } from '@romp/shared'
import { MessageButton } from '@/components/chat/MessageButton'
import { ProviderReviews } from '@/components/providers/ProviderReviews'
import { ProviderSummary } from '@/components/providers/ProviderSummary'
import { Button, QueryView, Row, Screen, Stack } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useProvider } from '@/hooks/api/providers'
import type { ScreenProps } from '@/navigation'
import { isGone } from '@/services/api-error'

export function ProviderDetailScreen({ route, navigation }: ScreenProps<'ProviderDetail'>) {
  const { userId } = route.params
  const provider = useProvider(userId)
  const isMe = useMe().id === userId
  const book = (offer?: string) => navigation.navigate('Booking', { userId, offer })

  const footer = isMe ? (
    <Button label="Edit profile" onPress={() => navigation.navigate('ProviderEditor')} />
  ) : (
    <Row>
      <MessageButton userId={userId} />
      <Stack grow>
        <Button label="Book" onPress={() => book()} />
      </Stack>
    </Row>
  )
  const shown = isGone(provider.error) ? undefined : provider.data
  return (
    <Screen title={shown && PROVIDER_KIND_LABEL[shown.kind]} footer={shown && footer}>
      <QueryView query={provider}>
        {(loaded) => (
          <Stack gap="xl">
            <ProviderSummary provider={loaded} onBook={isMe ? undefined : book} />
            <ProviderReviews userId={userId} />
          </Stack>
        )}
      </QueryView>
    </Screen>
  )
}
