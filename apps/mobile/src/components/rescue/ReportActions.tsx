import { lostDogLabel, PRODUCT_NAME, type LostReport, type LostReportState } from '@romp/shared'
import Archive from 'lucide-react-native/icons/archive'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import ImageIcon from 'lucide-react-native/icons/image'
import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import Trash from 'lucide-react-native/icons/trash'
import { MessageButton } from '@/components/chat/MessageButton'
import { Button, confirm, IconButton, showMenu, toast } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useDeleteReport, useUpdateReport } from '@/hooks/api/rescue'
import { useNow } from '@/hooks/use-now'
import { formatDate } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { SERVER_URL } from '@/services/server-address'
import { sharePhoto, shareText } from '@/services/share'

async function share(report: LostReport) {
  const lines = [
    `${report.type === 'lost' ? 'Lost' : 'Found'} dog: ${lostDogLabel(report)}, ${formatDate(report.lastSeenAt)}`,
    report.description,
    `Photos and map on ${PRODUCT_NAME}: ${SERVER_URL}/app/rescue/${report.id}`,
  ]
  if ((await shareText(lines.join('\n'))) === 'copied') toast('Copied, with a link')
}

const sayNotShared = () => toast('This could not be shared from here', { danger: true })

function useStateChange({ id }: LostReport) {
  const update = useUpdateReport()
  return {
    busy: update.isPending,
    set: (state: LostReportState) => update.mutate({ params: { id }, body: { state } }),
  }
}

/** The header's buttons. */
export function ReportMenu({ report, onFlag }: { report: LostReport; onFlag: () => void }) {
  const navigation = useAppNavigation()
  const isMine = useMe().id === report.posterId
  const [photo] = report.photos
  const state = useStateChange(report)
  const deletion = useDeleteReport(() => navigation.goBack())

  async function remove() {
    const question = { title: 'Delete this report?', message: 'Its photos and alerts go with it.' }
    if (await confirm({ ...question, confirmLabel: 'Delete', danger: true }))
      deletion.mutate({ params: { id: report.id } })
  }
  const openMenu = () =>
    showMenu(lostDogLabel(report), [
      !!photo && {
        label: 'Share the photo',
        icon: ImageIcon,
        onPress: () => sharePhoto(photo).catch(sayNotShared),
      },
      isMine && {
        label: 'Edit',
        icon: Pencil,
        onPress: () => navigation.navigate('LostReportForm', { reportId: report.id }),
      },
      isMine &&
        report.state === 'open' && {
          label: 'Close report',
          icon: Archive,
          onPress: () => state.set('closed'),
        },
      isMine && { label: 'Delete', icon: Trash, danger: true, onPress: remove },
      !isMine && { label: 'Report a problem', icon: Flag, onPress: onFlag },
    ])

  return (
    <>
      <IconButton
        icon={Share2}
        label="Share"
        onPress={() => void share(report).catch(sayNotShared)}
      />
      <IconButton icon={Ellipsis} label="More" onPress={openMenu} />
    </>
  )
}

export function ReportMainAction({ report }: { report: LostReport }) {
  const isMine = useMe().id === report.posterId
  const now = useNow()
  const { busy, set } = useStateChange(report)
  if (!isMine) return <MessageButton userId={report.posterId} />
  const hasLapsed = Date.parse(report.closesAt) <= now
  if (report.state === 'open' || (hasLapsed && report.state === 'closed')) {
    return (
      <Button
        icon={HeartHandshake}
        label="Mark reunited"
        busy={busy}
        onPress={() => set('reunited')}
      />
    )
  }
  return (
    <Button
      variant="outline"
      label="Open again"
      busy={busy}
      disabled={hasLapsed}
      onPress={() => set('open')}
    />
  )
}
