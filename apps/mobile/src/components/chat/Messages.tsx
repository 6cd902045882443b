import type { Message, ReportTarget } from '@romp/shared'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { PhotoViewer } from '@/components/media'
import { Button, confirm, showMenu } from '@/components/ui'
import { useWrite } from '@/hooks/api'
import { showChange, type useTranscript } from '@/hooks/api/messages'
import { outbox } from '@/store/outbox'
import type { ChatLine } from './chat-lines'
import { EditMessageSheet } from './EditMessageSheet'
import { MessageList } from './MessageList'
import { ReportSheet } from './ReportSheet'

interface Props {
  lines: ChatLine[]
  /** Given while there is history that has not been loaded. */
  earlier?: ReturnType<typeof useTranscript>['earlier']
}

function showUnsentMenu({ clientId, state }: ChatLine) {
  showMenu('Unsent message', [
    state === 'failed' && { label: 'Retry', icon: RotateCw, onPress: () => outbox.retry(clientId) },
    { label: 'Don’t send', icon: Trash, danger: true, onPress: () => outbox.discard(clientId) },
  ])
}

/** The bubbles, and all that a tap on one can open. */
export function Messages({ lines, earlier }: Props) {
  const [editing, setEditing] = useState<Message>()
  const [reporting, setReporting] = useState<ReportTarget | null>(null)
  const [photoUrl, setPhotoUrl] = useState<string>()
  const deletion = useWrite('deleteMessage', { onSuccess: showChange })

  async function remove({ id }: Message) {
    const confirmed = await confirm({
      title: 'Delete this message?',
      message: 'It is deleted for both of you.',
      confirmLabel: 'Delete',
      danger: true,
    })
    if (confirmed) deletion.mutate({ params: { id } })
  }

  function showActions(line: ChatLine) {
    const { message, isMine } = line
    if (!message) return showUnsentMenu(line)
    if (message.deletedAt) return
    const report = () => setReporting({ targetType: 'message', targetId: message.id })
    showMenu('Message', [
      isMine &&
        !!message.body && { label: 'Edit', icon: Pencil, onPress: () => setEditing(message) },
      isMine && { label: 'Delete', icon: Trash, danger: true, onPress: () => remove(message) },
      !isMine && { label: 'Report', icon: Flag, onPress: report },
    ])
  }

  const loadEarlier = () => {
    if (!earlier?.isPending) earlier?.mutate()
  }
  const top = earlier && (
    <Button
      compact
      variant="ghost"
      label={earlier.isError ? 'Earlier messages did not load. Retry' : 'Earlier messages'}
      busy={earlier.isPending}
      onPress={loadEarlier}
    />
  )

  return (
    <>
      <MessageList
        lines={lines}
        top={top ?? null}
        onTopReached={() => !earlier?.isError && loadEarlier()}
        onPress={(line) =>
          line.message?.photoUrl ? setPhotoUrl(line.message.photoUrl) : showActions(line)
        }
        onLongPress={showActions}
      />
      {!!photoUrl && (
        <PhotoViewer urls={[photoUrl]} index={0} onClose={() => setPhotoUrl(undefined)} />
      )}
      {editing && <EditMessageSheet message={editing} onClose={() => setEditing(undefined)} />}
      <ReportSheet target={reporting} onClose={() => setReporting(null)} />
    </>
  )
}
