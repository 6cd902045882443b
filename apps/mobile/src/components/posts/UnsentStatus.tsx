import { ProgressBar } from '@/components/media'
import { Button, confirm, Row, Stack, Text } from '@/components/ui'
import { useUploadShare } from '@/services/media'
import { useOnline } from '@/services/online'
import { outbox, type Unsent } from '@/store/outbox'

interface Props {
  write: Unsent<unknown>
  kind: 'post' | 'comment' | 'story'
  onEdit?: () => void
}

/** Where a waiting write stands, and what can be done about it. */
export function UnsentStatus({ write, kind, onEdit }: Props) {
  const share = useUploadShare(write.id)
  const online = useOnline()
  async function discard() {
    const question = {
      title: `Discard this ${kind}?`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    }
    if (await confirm({ ...question, danger: true })) outbox.discard(write.id)
  }
  const discardButton = (
    <Button compact variant="ghost" label="Discard" onPress={() => void discard()} />
  )

  if (write.state === 'failed') {
    return (
      <Stack gap="sm">
        <Text variant="small" color="danger" role="alert">
          Not sent. {write.error}
        </Text>
        <Row wrap>
          <Button compact variant="tinted" label="Retry" onPress={() => outbox.retry(write.id)} />
          {onEdit && <Button compact variant="outline" label="Edit" onPress={onEdit} />}
          {discardButton}
        </Row>
      </Stack>
    )
  }
  return (
    <Row>
      <Stack grow gap="xs">
        <Text variant="small" color="textSecondary" role="status">
          {online ? 'Sending…' : 'Sending when you are back online'}
        </Text>
        {share !== undefined && <ProgressBar label="Uploading" share={share} />}
      </Stack>
      {/* Once the last request is on its way, discarding could not call it back. */}
      {(write.state === 'waiting' || share !== undefined) && discardButton}
    </Row>
  )
}
