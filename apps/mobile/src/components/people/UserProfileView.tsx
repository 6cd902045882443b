import type { UserProfile } from '@romp/shared'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Users from 'lucide-react-native/icons/users'
import { MessageButton } from '@/components/chat/MessageButton'
import { DogRow } from '@/components/dogs/DogRow'
import { FounderBadge } from '@/components/rescue/FounderBadge'
import { Badge, Button, ListRow, RowGroup, Section, Text } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { ProfileHeading } from './ProfileHeading'

export function UserProfileView({ user, isMine }: { user: UserProfile; isMine: boolean }) {
  const navigation = useAppNavigation()
  const { id: userId, providerKind, dogs } = user
  return (
    <>
      <ProfileHeading
        target={{ targetType: 'user', targetId: userId }}
        known={user}
        name={user.displayName}
        photoUrl={user.avatarUrl}
        isMine={isMine}
        badges={
          <>
            {providerKind && (
              <Badge tone="success" icon={BadgeCheck} label={`Verified ${providerKind}`} />
            )}
            <FounderBadge founderNo={user.founderNo} charter={user.charter} />
            {user.isFriend && !isMine && <Badge icon={Users} label="Friend" />}
            {user.isSample && <Badge label="Sample account" />}
          </>
        }
        action={
          isMine ? (
            <Button
              variant="outline"
              label="Edit profile"
              onPress={() => navigation.navigate('EditProfile')}
            />
          ) : (
            <MessageButton userId={userId} />
          )
        }
      />
      {providerKind && (
        <RowGroup>
          <ListRow
            icon={HeartHandshake}
            title="Services and rates"
            onPress={() => navigation.navigate('ProviderDetail', { userId })}
          />
        </RowGroup>
      )}
      <Section title="Dogs">
        {dogs.length === 0 ? (
          <Text color="textSecondary">No dogs yet.</Text>
        ) : (
          <RowGroup>
            {dogs.map((dog) => (
              <DogRow key={dog.id} dog={dog} />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  )
}
