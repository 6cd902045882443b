import type { Person } from '@romp/shared'
import Info from 'lucide-react-native/icons/info'
import { useLayoutEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { ProfileMenu } from '@/components/people/ProfileMenu'
import { IconButton, Row, Stack, Text } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { usePresence } from '@/store/presence'
import { COLUMN_WIDTH } from '@/theme'
import { PeerAvatar } from './PeerAvatar'
import { PresenceWords } from './PresenceWords'

/** A native header does not shrink a title of ours, so it is told what the buttons leave. */
const BUTTONS_WIDTH = 160

function Title({ peer }: { peer: Person }) {
  const presence = usePresence(peer.id)
  const maxWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - BUTTONS_WIDTH
  return (
    <Row testID="chat-title" style={{ maxWidth }}>
      <PeerAvatar person={peer} presence={presence} size={32} />
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text bold role="heading" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {peer.displayName}
        </Text>
        <PresenceWords {...presence} />
      </Stack>
    </Row>
  )
}

/** Puts the other person in the screen's header. */
export function ChatHeader({ peer: { id, displayName, avatarUrl } }: { peer: Person }) {
  const navigation = useAppNavigation()
  useLayoutEffect(() => {
    const peer = { id, displayName, avatarUrl }
    const showProfile = () => navigation.navigate('UserProfile', { userId: id })
    navigation.setOptions({
      title: displayName,
      headerTitle: () => <Title peer={peer} />,
      headerRight: () => (
        <Row gap="none">
          <IconButton icon={Info} label={`About ${displayName}`} onPress={showProfile} />
          <ProfileMenu
            name={displayName}
            person={peer}
            target={{ targetType: 'user', targetId: id }}
          />
        </Row>
      ),
    })
    return () =>
      navigation.setOptions({ title: 'Chat', headerTitle: undefined, headerRight: undefined })
  }, [navigation, id, displayName, avatarUrl])
  return null
}
