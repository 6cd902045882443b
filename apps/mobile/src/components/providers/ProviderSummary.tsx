import { formatCents, type Provider } from '@romp/shared'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import {
  Avatar,
  Badge,
  ListRow,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
  Touchable,
} from '@/components/ui'
import { formatDistance } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { offersOf } from './offers'
import { Rating } from './Rating'

interface Props {
  provider: Provider
  /** Left out on your own profile, which you cannot book. */
  onBook?: (offer: string) => void
}

export function ProviderSummary({ provider, onBook }: Props) {
  const { userId, user, kind, about, specialties, radiusKm } = provider
  const navigation = useAppNavigation()
  return (
    <Stack gap="xl">
      <Stack>
        <Touchable wide onPress={() => navigation.navigate('UserProfile', { userId })}>
          <Row gap="md">
            <Avatar name={user.displayName} url={user.avatarUrl} size={64} />
            <Stack grow gap="xs">
              <Text variant="subsection">{user.displayName}</Text>
              <Badge tone="success" icon={BadgeCheck} label={`Verified ${kind}`} />
              <Rating {...provider} />
            </Stack>
          </Row>
        </Touchable>
        {!!about && <Text>{about}</Text>}
        <Text variant="small" color="textSecondary">
          Works within {formatDistance(radiusKm * 1000)} of home
        </Text>
      </Stack>
      <Section title="Rates">
        <RowGroup>
          {offersOf(provider).map(({ key, label, cents, unit }) => (
            <ListRow
              key={key}
              title={label}
              subtitle={unit}
              trailing={<Text bold>{formatCents(cents)}</Text>}
              onPress={onBook && (() => onBook(key))}
            />
          ))}
        </RowGroup>
      </Section>
      {specialties.length > 0 && (
        <Section title="Specialties">
          <Row wrap>
            {specialties.map((specialty) => (
              <Badge key={specialty} label={specialty} />
            ))}
          </Row>
        </Section>
      )}
    </Stack>
  )
}
