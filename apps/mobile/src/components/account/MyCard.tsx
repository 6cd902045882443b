import { FounderBadge } from '@/components/rescue/FounderBadge'
import { Avatar, Badge, ListRow, Row, RowGroup } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'

export function MyCard() {
  const navigation = useAppNavigation()
  const { id, displayName, avatarUrl, isPremium, isSample, founderNo, charter } = useMe()
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={displayName} url={avatarUrl} size={64} />}
        title={displayName}
        subtitle="See your profile"
        onPress={() => navigation.navigate('UserProfile', { userId: id })}
      >
        {(isPremium || isSample || founderNo !== null) && (
          <Row wrap gap="xs" style={{ marginTop: space.xs }}>
            {isPremium && <Badge tone="primary" label="Premium" />}
            <FounderBadge founderNo={founderNo} charter={charter} />
            {isSample && <Badge label="Sample account" />}
          </Row>
        )}
      </ListRow>
    </RowGroup>
  )
}
