import { SIZE_LABEL, TEMPERAMENT_LABEL, type RosterEntry, type Temperament } from '@romp/shared'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Hand from 'lucide-react-native/icons/hand'
import Smile from 'lucide-react-native/icons/smile'
import { StyleSheet } from 'react-native'
import { MessageButton } from '@/components/chat/MessageButton'
import { Avatar, Badge, Row, Stack, Text, Touchable, type BadgeProps } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'
import { arrivalWords } from './words'

const TAG: Record<Temperament, Omit<BadgeProps, 'label'>> = {
  friendly: { tone: 'success', icon: Smile },
  needs_space: { tone: 'warning', icon: Hand },
  in_training: { tone: 'neutral', icon: GraduationCap },
}

interface Props {
  entry: RosterEntry
  isMine: boolean
  now: number
}

export function RosterRow({ entry: { dog, owner, isFriend, arrivedAt }, isMine, now }: Props) {
  const navigation = useAppNavigation()
  const kind = [dog.breed, dog.size && SIZE_LABEL[dog.size]].filter(Boolean).join(' · ')
  const tie = isMine ? 'You' : isFriend && 'Friend'
  return (
    <Row gap="none" testID="roster-row" style={styles.row}>
      <Touchable
        wide
        style={styles.dog}
        onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
      >
        <Avatar dog size={48} name={dog.name} url={dog.photoUrl} />
        <Stack grow gap="none">
          <Row wrap style={styles.name}>
            <Text bold numberOfLines={1}>
              {dog.name}
            </Text>
            {dog.temperament && (
              <Badge label={TEMPERAMENT_LABEL[dog.temperament]} {...TAG[dog.temperament]} />
            )}
          </Row>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {kind}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {!!tie && (
              <Text variant="caption" bold color="link">
                {tie} ·{' '}
              </Text>
            )}
            {arrivalWords(arrivedAt, now)}
          </Text>
        </Stack>
      </Touchable>
      {!isMine && (
        <>
          <Touchable
            accessibilityHint={`Opens the profile of ${dog.name}'s owner`}
            style={styles.owner}
            onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
          >
            <Avatar size={24} name={owner.displayName} url={owner.avatarUrl} />
            <Text variant="tab" color="textSecondary" numberOfLines={1}>
              {owner.displayName.split(' ')[0]}
            </Text>
          </Touchable>
          <MessageButton compact userId={owner.id} name={owner.displayName} />
        </>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  dog: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
  name: { rowGap: 0 },
  owner: { width: 48, alignItems: 'center', gap: 2 },
})
