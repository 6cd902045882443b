import { thumbUrlOf } from '@romp/shared'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { StyleSheet } from 'react-native'
import { Field, Picture, Row } from '@/components/ui'
import { space } from '@/theme'
import { PickedPicture } from './PickedPicture'
import { ProgressBar } from './ProgressBar'
import { AddTile, Tile } from './Tiles'
import { usePhotoUploads } from './use-photo-uploads'

interface Props {
  label: string
  help?: string
  error?: string
  max: number
  /** Stored URLs and uploads' URLs, in order. */
  value: string[]
  onChange: (urls: string[]) => void
  /** True while photos are going up, when the form should wait. */
  onBusy?: (busy: boolean) => void
}

/** Several photos, each uploaded as soon as it is chosen. */
export function PhotosField({ label, help, error, max, value, onChange, onBusy }: Props) {
  const room = max - value.length
  const uploads = usePhotoUploads({
    limit: room,
    onUploaded: (url) => onChange([...value, url]),
    onBusy,
  })
  return (
    <Field label={label} help={help} error={uploads.error ?? error}>
      <Row wrap>
        {value.map((url, index) => (
          <Tile
            key={url}
            removeLabel={`Remove photo ${index + 1}`}
            onRemove={() => onChange(value.filter((other) => other !== url))}
          >
            <Picture url={thumbUrlOf(url)} alt={`Photo ${index + 1}`} style={styles.fill} />
          </Tile>
        ))}
        {uploads.pending.map((file, index) => (
          <Tile
            key={file.uri}
            removeLabel="Stop uploading"
            onRemove={index === 0 ? uploads.cancel : undefined}
          >
            <PickedPicture file={file} style={styles.fill} />
            <ProgressBar
              label="Uploading photo"
              share={index === 0 ? uploads.progress : 0}
              style={styles.progress}
            />
          </Tile>
        ))}
        {room > 0 && uploads.pending.length === 0 && (
          <AddTile icon={ImagePlus} label="Add photo" onPress={uploads.pick} />
        )}
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progress: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
})
