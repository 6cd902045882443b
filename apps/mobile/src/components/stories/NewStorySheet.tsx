import type { Dog } from '@romp/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { PickedPicture } from '@/components/media'
import { VideoMark } from '@/components/media/VideoMark'
import { Button, ChipGroup, Sheet, Text } from '@/components/ui'
import { storyWrites } from '@/hooks/api/stories'
import { keepFile, type PickedFile } from '@/services/media'
import { radius } from '@/theme'

interface Props {
  file: PickedFile
  dogs: Pick<Dog, 'id' | 'name'>[]
  onClose: () => void
}

export function NewStorySheet({ file, dogs, onClose }: Props) {
  const [dogId, setDogId] = useState(dogs.length === 1 ? dogs[0]?.id : undefined)
  const [busy, setBusy] = useState(false)

  async function share() {
    if (!dogId) return
    setBusy(true)
    storyWrites.add({ dogId, media: [await keepFile(file)] })
    onClose()
  }

  const footer = (
    <Button label="Share story" disabled={!dogId} busy={busy} onPress={() => void share()} />
  )
  return (
    <Sheet visible title="New story" footer={footer} onClose={onClose}>
      <View>
        <PickedPicture file={file} contentFit="contain" style={styles.preview} />
        {file.type === 'video' && <VideoMark size={28} />}
      </View>
      {dogs.length > 1 && (
        <ChipGroup
          label="Whose story is it?"
          options={dogs.map(({ id, name }) => ({ value: id, label: name }))}
          value={dogId}
          onChange={setDogId}
        />
      )}
      <Text variant="small" color="textSecondary">
        Anyone with an account can see it for 24 hours.
      </Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({ preview: { height: 260, borderRadius: radius.lg } })
