import { MAX_LOST_PHOTOS, thumbUrlOf } from '@romp/shared'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { StyleSheet } from 'react-native'
import { PickedPicture, usePhotoPicker } from '@/components/media'
import { AddTile, Tile } from '@/components/media/Tiles'
import { Field, Picture, Row } from '@/components/ui'
import type { ReportPhoto } from '@/hooks/api/rescue'

interface Props {
  value: ReportPhoto[]
  onChange: (photos: ReportPhoto[]) => void
  error?: string
}

/** Photos stay on the device until the report is sent, so that it can be written offline. */
export function ReportPhotos({ value, onChange, error }: Props) {
  const room = MAX_LOST_PHOTOS - value.length
  const picker = usePhotoPicker({
    limit: room,
    onPicked: (files) => onChange([...value, ...files]),
  })
  return (
    <Field
      label="Photos"
      help={`1 to ${MAX_LOST_PHOTOS}. A clear view of the whole dog helps most.`}
      error={picker.error ?? error}
    >
      <Row wrap>
        {value.map((photo, index) => (
          <Tile
            key={typeof photo === 'string' ? photo : photo.uri}
            removeLabel={`Remove photo ${index + 1}`}
            onRemove={() => onChange(value.filter((other) => other !== photo))}
          >
            {typeof photo === 'string' ? (
              <Picture url={thumbUrlOf(photo)} alt={`Photo ${index + 1}`} style={styles.fill} />
            ) : (
              <PickedPicture file={photo} style={styles.fill} />
            )}
          </Tile>
        ))}
        {room > 0 && <AddTile icon={ImagePlus} label="Add photo" onPress={picker.pick} />}
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
