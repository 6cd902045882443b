import type { FollowTarget } from '@romp/shared'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Avatar, Button, Row, Stack, Text, Touchable } from '@/components/ui'
import { useFollow, type FollowState } from '@/hooks/api/people'
import { plural } from '@/lib/format'
import { useAppNavigation } from '@/navigation'

interface Props {
  target: FollowTarget
  known: FollowState
  name: string
  photoUrl: string | null
  about?: string
  badges: ReactNode
  isMine: boolean
  /** Stands beside Follow. */
  action?: ReactNode
}

/** The top of a person's or a dog's profile. */
export function ProfileHeading({
  target,
  known,
  name,
  photoUrl,
  about,
  badges,
  isMine,
  action,
}: Props) {
  const navigation = useAppNavigation()
  const { isFollowed, followerCount, isWaiting, toggle } = useFollow(target, known)
  return (
    <Stack gap="xs" align="center">
      <Avatar name={name} url={photoUrl} size={104} dog={target.targetType === 'dog'} />
      <Text variant="section" role="heading" aria-level={2} center style={styles.name}>
        {name}
      </Text>
      {!!about && (
        <Text color="textSecondary" center style={styles.line}>
          {about}
        </Text>
      )}
      <Row wrap justify="center" style={styles.line}>
        {badges}
      </Row>
      <Touchable onPress={() => navigation.push('Followers', target)}>
        <Text bold color="link">
          {plural(followerCount, 'follower')}
        </Text>
      </Touchable>
      <Row wrap style={styles.actions}>
        {!isMine && (
          <Button
            label={isFollowed ? 'Following' : 'Follow'}
            variant={isFollowed ? 'outline' : 'primary'}
            icon={isFollowed ? Check : Plus}
            onPress={toggle}
            style={styles.action}
          />
        )}
        {!!action && <Stack style={styles.action}>{action}</Stack>}
      </Row>
      {isWaiting && (
        <Text variant="small" color="textSecondary">
          Sending when you are back online
        </Text>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  name: { marginTop: 4, maxWidth: '100%' },
  line: { maxWidth: '100%' },
  actions: { alignSelf: 'stretch' },
  action: { flexGrow: 1, flexBasis: 130 },
})
