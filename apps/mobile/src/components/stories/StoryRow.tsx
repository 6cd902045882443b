import type { Dog, DogStories } from '@romp/shared'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { PickedPicture } from '@/components/media'
import { useMediaPicker } from '@/components/media/use-photo-picker'
import { UnsentStatus } from '@/components/posts/UnsentStatus'
import { Card, Notice, Row, Stack, Text } from '@/components/ui'
import { storyWrites } from '@/hooks/api/stories'
import { useNow } from '@/hooks/use-now'
import type { PickedFile } from '@/services/media'
import { radius, space } from '@/theme'
import { NewStorySheet } from './NewStorySheet'
import { AddStoryRing, StoryRing } from './StoryRing'
import { StoryViewer } from './StoryViewer'

interface Props {
  groups: DogStories[]
  /** The dogs that a story may be added to from here. */
  ownDogs: Pick<Dog, 'id' | 'name'>[]
}

/** A ring for each dog that has stories, after the one that adds your own. */
export function StoryRow({ groups, ownDogs }: Props) {
  const now = useNow()
  const [picked, setPicked] = useState<PickedFile>()
  // The viewer keeps the stories that it opened with, so that a refresh cannot reshuffle them.
  const [viewing, setViewing] = useState<DogStories[]>()
  const picker = useMediaPicker({ onPicked: ([file]) => setPicked(file) })
  const unsent = storyWrites.useUnsent(({ dogId }) => ownDogs.some(({ id }) => id === dogId))
  const live = groups
    .map(({ dog, stories }) => ({
      dog,
      stories: stories.filter(({ expiresAt }) => Date.parse(expiresAt) > now),
    }))
    .filter(({ stories }) => stories.length > 0)
  if (live.length === 0 && ownDogs.length === 0 && !viewing) return null

  return (
    <Stack>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.rings}
      >
        {ownDogs.length > 0 && <AddStoryRing onPress={() => picker.pick('photo', 'video')} />}
        {live.map((group, index) => (
          <StoryRing
            key={group.dog.id}
            group={group}
            onPress={() => setViewing(live.slice(index))}
          />
        ))}
      </ScrollView>
      {!!picker.error && <Notice tone="danger" text={picker.error} onDismiss={picker.clearError} />}
      {unsent.map((write) => (
        <Card key={write.id}>
          <Row gap="md">
            {write.payload.media.map((file) => (
              <PickedPicture key={file.uri} file={file} style={styles.picture} />
            ))}
            <Stack grow gap="none">
              <Text bold>Your story</Text>
              <UnsentStatus write={write} kind="story" />
            </Stack>
          </Row>
        </Card>
      ))}
      {picked && (
        <NewStorySheet file={picked} dogs={ownDogs} onClose={() => setPicked(undefined)} />
      )}
      {viewing && <StoryViewer groups={viewing} onClose={() => setViewing(undefined)} />}
    </Stack>
  )
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg, flexGrow: 0 },
  rings: { gap: space.xs, paddingHorizontal: space.md },
  picture: { width: 56, height: 56, borderRadius: radius.md },
})
