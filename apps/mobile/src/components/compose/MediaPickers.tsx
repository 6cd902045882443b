import { MAX_POST_MEDIA, MAX_VIDEO_SECONDS } from '@romp/shared'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Video from 'lucide-react-native/icons/video'
import { StyleSheet } from 'react-native'
import { PickedPicture } from '@/components/media'
import { AddTile, Tile } from '@/components/media/Tiles'
import { useMediaPicker } from '@/components/media/use-photo-picker'
import { VideoMark } from '@/components/media/VideoMark'
import { Field, Row } from '@/components/ui'
import type { OutgoingFile } from '@/services/media'

interface Props {
  value: OutgoingFile[]
  onChange: (files: OutgoingFile[]) => void
}

export function MediaPickers({ value, onChange }: Props) {
  const room = MAX_POST_MEDIA - value.length
  const picker = useMediaPicker({
    limit: room,
    onPicked: (files) => onChange([...value, ...files]),
  })
  const help =
    value.length > 0
      ? `${value.length} of ${MAX_POST_MEDIA}`
      : `Up to ${MAX_POST_MEDIA}. Videos up to ${MAX_VIDEO_SECONDS} seconds.`
  return (
    <Field label="Photos and videos" hideLabel help={help} error={picker.error}>
      <Row wrap>
        {value.map((file, index) => (
          <Tile
            key={`${index}:${file.uri}`}
            removeLabel={`Remove ${file.type} ${index + 1}`}
            onRemove={() => onChange(value.filter((other) => other !== file))}
          >
            <PickedPicture file={file} style={styles.fill} />
            {file.type === 'video' && <VideoMark />}
          </Tile>
        ))}
        {room > 0 && (
          <>
            <AddTile icon={ImagePlus} label="Add photo" onPress={() => picker.pick('photo')} />
            <AddTile icon={Video} label="Add video" onPress={() => picker.pick('video')} />
          </>
        )}
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
