import { SECOND, STORY_PHOTO_MS, thumbUrlOf, type DogStories, type Story } from '@romp/shared'
import Flag from 'lucide-react-native/icons/flag'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { ReportSheet } from '@/components/chat/ReportSheet'
import { Video } from '@/components/media/Video'
import { Avatar, confirm, IconButton, Picture, Row, Stack, Text, toastError } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { deleteStory, markSeen } from '@/hooks/api/stories'
import { useNow } from '@/hooks/use-now'
import { formatAgo } from '@/lib/format'
import { onForegroundChange } from '@/services/foreground'
import { COLUMN_WIDTH, space, themedStyles } from '@/theme'
import { StoryProgress } from './StoryProgress'

interface Props {
  group: DogStories
  story: Story
  onBack: () => void
  onNext: () => void
  onClose: () => void
}

export function StoryPage({ group: { dog, stories }, story, onBack, onNext, onClose }: Props) {
  const styles = useStyles()
  const isMine = useMe().id === dog.ownerId
  const now = useNow()
  const [state, setState] = useState<'loading' | 'shown' | 'broken'>('loading')
  const [paused, setPaused] = useState(false)
  const [reporting, setReporting] = useState(false)
  const { url, type, durationS } = story.media
  const held = paused || reporting

  useEffect(() => {
    if (state === 'shown') markSeen(story)
  }, [state, story])
  useEffect(() => onForegroundChange((foreground) => foreground || setPaused(true)), [])

  async function askToDelete() {
    setPaused(true)
    if (!(await confirm({ title: 'Delete this story?', confirmLabel: 'Delete', danger: true })))
      return
    await deleteStory(story).then(onClose, toastError)
  }

  return (
    <View style={styles.page}>
      <Stack gap="xs" style={styles.top}>
        <StoryProgress
          count={stories.length}
          index={stories.indexOf(story)}
          durationMs={durationS ? durationS * SECOND : STORY_PHOTO_MS}
          running={state === 'shown' && !held}
          onDone={type === 'photo' ? onNext : undefined}
        />
        <Row gap="none">
          <Avatar dog size={32} name={dog.name} url={dog.photoUrl && thumbUrlOf(dog.photoUrl)} />
          <Stack grow gap="none" style={styles.name}>
            <Text variant="small" bold color="onStage" numberOfLines={1}>
              {dog.name}
            </Text>
            <Text variant="caption" color="onStage">
              {formatAgo(story.createdAt, now)}
            </Text>
          </Stack>
          <IconButton
            icon={paused ? Play : Pause}
            label={paused ? 'Play' : 'Pause'}
            color="onStage"
            onPress={() => setPaused(!paused)}
          />
          {isMine ? (
            <IconButton
              icon={Trash}
              label="Delete story"
              color="onStage"
              onPress={() => void askToDelete()}
            />
          ) : (
            <IconButton
              icon={Flag}
              label="Report story"
              color="onStage"
              onPress={() => setReporting(true)}
            />
          )}
          <IconButton icon={X} label="Close" color="onStage" onPress={onClose} />
        </Row>
      </Stack>
      <View style={styles.media}>
        {state === 'broken' ? (
          <Text role="alert" center color="onStage">
            This story did not load.
          </Text>
        ) : type === 'video' ? (
          <Video url={url} paused={held} onReady={() => setState('shown')} onEnd={onNext} />
        ) : (
          <Picture
            url={url}
            alt={`${dog.name}’s story`}
            contentFit="contain"
            style={styles.media}
            onLoad={() => setState('shown')}
            onError={() => setState('broken')}
          />
        )}
        <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label="Previous story"
            style={styles.back}
            onPress={onBack}
          />
          <Pressable role="button" aria-label="Next story" style={styles.next} onPress={onNext} />
        </Row>
      </View>
      <ReportSheet
        target={reporting ? { targetType: 'story', targetId: story.id } : null}
        onClose={() => setReporting(false)}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  top: { padding: space.md, paddingBottom: space.xs },
  name: { marginLeft: space.sm },
  media: { flex: 1, justifyContent: 'center', backgroundColor: colors.stage },
  back: { flex: 1 },
  next: { flex: 2 },
}))
