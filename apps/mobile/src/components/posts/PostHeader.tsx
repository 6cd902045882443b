import { AUDIENCE_WORDS, CHECK_IN_MS, thumbUrlOf, VISIT_LABEL, type Post } from '@romp/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import MapPin from 'lucide-react-native/icons/map-pin'
import { StyleSheet, View } from 'react-native'
import { AUDIENCE_ICON } from '@/components/parks/AudiencePicker'
import { Avatar, Badge, Icon, IconButton, Row, Stack, Text, Touchable } from '@/components/ui'
import { useNow } from '@/hooks/use-now'
import { useAppNavigation } from '@/navigation'
import { useOnline } from '@/services/online'
import { space } from '@/theme'
import { usePostMenu } from './PostActionsHost'
import { nameOf, whenOf } from './words'

export function PostHeader({ post, onDeleted }: { post: Post; onDeleted?: () => void }) {
  const navigation = useAppNavigation()
  const showMenu = usePostMenu(post, onDeleted)
  const now = useNow()
  const { dog, author } = post
  const picture = dog ? dog.photoUrl : author.avatarUrl
  const facts = [whenOf(post, now), post.edited && 'Edited', dog && author.displayName]
  const openProfile = () =>
    dog
      ? navigation.navigate('DogProfile', { dogId: dog.id })
      : navigation.navigate('UserProfile', { userId: author.id })

  return (
    <View style={[styles.header, !post.place && styles.alone]}>
      <Row gap="none">
        <Touchable wide style={styles.author} onPress={openProfile}>
          <Avatar name={nameOf(post)} dog={!!dog} url={picture && thumbUrlOf(picture)} />
          <Stack grow gap="none">
            <Text bold numberOfLines={1}>
              {nameOf(post)}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
        </Touchable>
        <IconButton icon={Ellipsis} label="Post options" color="textSecondary" onPress={showMenu} />
      </Row>
      <VisitLine post={post} now={now} />
    </View>
  )
}

function VisitLine({ post, now }: { post: Post; now: number }) {
  const navigation = useAppNavigation()
  const online = useOnline()
  const { place, visitStatus, audience } = post
  if (!place || !visitStatus) return null
  // Offline, nothing says that the visit was renewed, so it is taken to have run its time.
  const hasLapsed = !online && now - Date.parse(post.createdAt) >= CHECK_IN_MS
  const status = visitStatus === 'here_now' && hasLapsed ? 'was_here' : visitStatus
  return (
    <Touchable
      wide
      style={styles.visit}
      onPress={() => navigation.navigate('ParkDetail', { placeId: place.id })}
    >
      <Badge
        icon={MapPin}
        label={VISIT_LABEL[status]}
        tone={status === 'here_now' ? 'primary' : 'neutral'}
      />
      <Text variant="small" bold color="link" numberOfLines={2}>
        {place.name}
      </Text>
      {audience && audience !== 'everyone' && (
        <View role="img" aria-label={`Audience: ${AUDIENCE_WORDS[audience].label}`}>
          <Icon icon={AUDIENCE_ICON[audience]} size={16} color="textSecondary" />
        </View>
      )}
    </Touchable>
  )
}

const inLine = { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' } as const

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  alone: { paddingBottom: space.md },
  author: { ...inLine, flex: 1, gap: space.md },
  visit: { ...inLine, gap: space.sm, paddingRight: space.md, paddingVertical: space.sm },
})
