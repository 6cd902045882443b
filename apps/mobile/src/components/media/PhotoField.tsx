import { thumbUrlOf } from '@romp/shared'
import Camera from 'lucide-react-native/icons/camera'
import { Avatar, Button, Field, Row, Stack } from '@/components/ui'
import { ProgressBar } from './ProgressBar'
import { usePhotoUploads } from './use-photo-uploads'

interface Props {
  label: string
  /** The stored URL, or an upload's. */
  value: string | null | undefined
  onChange: (url: string | null) => void
  /** True while a photo is going up, when the form should wait. */
  onBusy?: (busy: boolean) => void
  /** A person's name, for initials in place of the paw. */
  name?: string
  error?: string
}

/** One round photo, for a person or a dog. */
export function PhotoField({ label, value, onChange, onBusy, name, error }: Props) {
  const uploads = usePhotoUploads({ limit: 1, onUploaded: onChange, onBusy })
  const [pending] = uploads.pending
  const url = pending?.uri ?? (value && thumbUrlOf(value))
  return (
    <Field label={label} error={uploads.error ?? error}>
      <Row gap="md">
        <Avatar size={72} name={name ?? ''} dog={name === undefined} url={url} />
        {pending ? (
          <>
            <Stack grow>
              <ProgressBar label="Uploading photo" share={uploads.progress} />
            </Stack>
            <Button compact variant="ghost" label="Cancel" onPress={uploads.cancel} />
          </>
        ) : (
          <Row grow wrap gap="xs">
            <Button
              compact
              variant="outline"
              icon={Camera}
              label={value ? 'Change photo' : 'Add photo'}
              onPress={uploads.pick}
            />
            {!!value && (
              <Button
                compact
                variant="ghost"
                label="Remove"
                aria-label="Remove photo"
                onPress={() => onChange(null)}
              />
            )}
          </Row>
        )}
      </Row>
    </Field>
  )
}
