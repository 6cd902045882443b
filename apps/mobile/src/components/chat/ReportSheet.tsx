import { MAX_REPORT_REASON_LENGTH, reportInput, type ReportTarget } from '@romp/shared'
import {
  Button,
  confirmDiscard,
  FormError,
  FormText,
  Sheet,
  Text,
  toast,
  useSchemaForm,
} from '@/components/ui'
import { useWrite } from '@/hooks/api'

const NOUN: Record<ReportTarget['targetType'], string> = {
  user: 'person',
  dog: 'profile',
  post: 'post',
  comment: 'comment',
  story: 'story',
  message: 'message',
  lost_report: 'listing',
}

interface Props {
  /** The sheet is closed while this is null. */
  target: ReportTarget | null
  onClose: () => void
}

function OpenReportSheet({ target, onClose }: Props & { target: ReportTarget }) {
  const report = useWrite('addReport', { quiet: true })
  const form = useSchemaForm(reportInput, { ...target, reason: '' }, async (body) => {
    await report.mutateAsync({ body })
    onClose()
    toast('Thank you. An admin will look at this.')
  })
  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose()
  }
  const noun = NOUN[target.targetType]
  return (
    <Sheet
      visible
      title={`Report this ${noun}`}
      onClose={() => void close()}
      footer={<Button label="Send report" busy={form.busy} onPress={form.submit} />}
    >
      <Text color="textSecondary">
        An admin will review this {noun}
        {target.targetType === 'message' && ' and the three before it'}. Nobody else is told about
        your report.
      </Text>
      <FormText
        control={form.control}
        name="reason"
        label="What is wrong?"
        multiline
        maxLength={MAX_REPORT_REASON_LENGTH}
      />
      <FormError control={form.control} />
    </Sheet>
  )
}

export function ReportSheet({ target, onClose }: Props) {
  return target && <OpenReportSheet key={target.targetId} target={target} onClose={onClose} />
}
