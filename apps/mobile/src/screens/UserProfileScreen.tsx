import { ProfileMenu } from '@/components/people/ProfileMenu'
import { ProfileSkeleton } from '@/components/people/ProfileSkeleton'
import { UserProfileView } from '@/components/people/UserProfileView'
import { QueryView, Screen } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useUser } from '@/hooks/api/people'
import type { ScreenProps } from '@/navigation'

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>) {
  const { userId } = route.params
  const query = useUser(userId)
  const isMine = useMe().id === userId
  const user = query.data
  return (
    <Screen
      actions={
        user &&
        !isMine && (
          <ProfileMenu
            name={user.displayName}
            target={{ targetType: 'user', targetId: userId }}
            person={user}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(shown) => <UserProfileView user={shown} isMine={isMine} />}
      </QueryView>
    </Screen>
  )
}
