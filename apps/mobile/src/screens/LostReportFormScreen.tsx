import { newValues, valuesOfReport } from '@/components/rescue/report-form'
import { ReportForm } from '@/components/rescue/ReportForm'
import { QueryView } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { useMyDogs } from '@/hooks/api/dogs'
import { newReports } from '@/hooks/api/rescue'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import type { ScreenProps } from '@/navigation'

function EditForm({ reportId }: { reportId: string }) {
  return (
    <QueryView query={useRoute('getLostReport', { params: { id: reportId } }, { persist: true })}>
      {(report) => <ReportForm reportId={reportId} values={valuesOfReport(report)} />}
    </QueryView>
  )
}

export function LostReportFormScreen({ route }: ScreenProps<'LostReportForm'>) {
  const { reportId, unsentId, dogId } = route.params ?? {}
  const { point } = useWhereabouts()
  const dogs = useMyDogs()
  if (reportId) return <EditForm reportId={reportId} />
  const unsent = newReports.list().find(({ id }) => id === unsentId)
  if (unsent)
    return <ReportForm unsentId={unsentId} values={valuesOfReport(unsent.payload.draft)} />
  if (!dogId) return <ReportForm values={newValues(point)} />
  return (
    <QueryView query={dogs}>
      {({ items }) => (
        <ReportForm
          values={newValues(
            point,
            items.find(({ id }) => id === dogId),
          )}
        />
      )}
    </QueryView>
  )
}
