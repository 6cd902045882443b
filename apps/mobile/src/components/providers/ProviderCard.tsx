import {
  formatCents,
  PROVIDER_KIND_LABEL,
  type BookingService,
  type NearbyProvider,
} from '@romp/shared'
import { StyleSheet } from 'react-native'
import { Avatar, Card, Row, Stack, Text } from '@/components/ui'
import { formatDistance } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'
import { offersOf } from './offers'
import { Rating } from './Rating'

/** A provider's position is only known to about a kilometre. */
const roughly = (km: number) => (km < 1 ? 'close by' : `about ${formatDistance(km * 1000)} away`)

interface Props {
  provider: NearbyProvider
  /** The service being searched for, whose price is the one to show. */
  service?: BookingService
}

export function ProviderCard({ provider, service }: Props) {
  const { userId, user, kind, distanceKm } = provider
  const navigation = useAppNavigation()
  const offers = offersOf(provider).filter((offer) => !service || offer.service === service)
  return (
    <Card onPress={() => navigation.navigate('ProviderDetail', { userId })}>
      <Stack>
        <Row gap="md">
          <Avatar name={user.displayName} url={user.avatarUrl} size={48} />
          <Stack grow gap="none">
            <Text bold numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="small" color="textSecondary">
              {PROVIDER_KIND_LABEL[kind]} · {roughly(distanceKm)}
            </Text>
            <Rating {...provider} />
          </Stack>
        </Row>
        <Row wrap gap="none">
          {offers.map(({ key, label, cents }) => (
            <Text key={key} variant="small" color="textSecondary" style={styles.offer}>
              {label}{' '}
              <Text variant="small" bold>
                {formatCents(cents)}
              </Text>
            </Text>
          ))}
        </Row>
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({ offer: { marginEnd: space.md } })
