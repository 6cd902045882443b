import { useState } from 'react'
import { ReportSheet } from '@/components/chat/ReportSheet'
import { ReportMainAction, ReportMenu } from '@/components/rescue/ReportActions'
import { ReportDetails } from '@/components/rescue/ReportDetails'
import { QueryView, Screen, Skeleton } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import type { ScreenProps } from '@/navigation'
import { isGone } from '@/services/api-error'

export function LostReportScreen({ route }: ScreenProps<'LostReport'>) {
  const { reportId } = route.params
  const query = useRoute(
    'getLostReport',
    { params: { id: reportId } },
    { persist: true, staleTime: 0 },
  )
  const report = isGone(query.error) ? undefined : query.data
  const [flagging, setFlagging] = useState(false)
  return (
    <Screen
      title={report && (report.type === 'lost' ? 'Lost dog' : 'Found dog')}
      actions={report ? <ReportMenu report={report} onFlag={() => setFlagging(true)} /> : null}
      footer={report && <ReportMainAction report={report} />}
    >
      <QueryView query={query} skeleton={<Skeleton height={260} />}>
        {(report) => <ReportDetails report={report} />}
      </QueryView>
      <ReportSheet
        target={flagging ? { targetType: 'lost_report', targetId: reportId } : null}
        onClose={() => setFlagging(false)}
      />
    </Screen>
  )
}
