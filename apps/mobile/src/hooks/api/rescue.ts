import { lostPhotos, lostReportInput, type LostReport } from '@romp/shared'
import { z } from 'zod'
import { toast } from '@/components/ui'
import { navigationRef } from '@/navigation'
import { request } from '@/services/http'
import { keepFile, pickedFile, uploadFile } from '@/services/media'
import { queryClient } from '@/services/query-client'
import { defineWrite, outbox } from '@/store/outbox'
import { invalidate, keyOf } from './keys'
import { useWrite } from './route'

/** A URL on the server, or a file that has yet to go up. */
const reportPhoto = z.union([z.string(), pickedFile])

export const reportDraft = lostReportInput.extend({
  photos: lostPhotos(reportPhoto),
  lastSeenAt: z.iso.datetime(),
})

export type ReportPhoto = z.output<typeof reportPhoto>
export type ReportDraft = z.output<typeof reportDraft>

const refreshLists = () => invalidate('listLostReports', 'listMyLostReports')

const remember = (report: LostReport) =>
  queryClient.setQueryData(keyOf('getLostReport', { params: { id: report.id } }), report)

/** `onStep` gets the list after each upload, so that a retry does not send a photo twice. */
async function uploadAll(
  photos: ReportPhoto[],
  signal?: AbortSignal,
  onStep?: (photos: ReportPhoto[]) => Promise<void>,
) {
  const urls: string[] = []
  for (const photo of photos) {
    urls.push(typeof photo === 'string' ? photo : (await uploadFile(photo, { signal })).url)
    await onStep?.([...urls, ...photos.slice(urls.length)])
  }
  return urls
}

export const newReports = defineWrite({
  kind: 'lost-report',
  // The draft keeps naming its files, so that their copies are deleted with the write.
  payload: z.object({ draft: reportDraft, uploaded: z.array(reportPhoto).optional() }),
  lane: () => 'lost-report',
  async send({ draft, uploaded = draft.photos }, { clientId, signal, save }) {
    const photos = await uploadAll(uploaded, signal, (uploaded) => save({ draft, uploaded }))
    const report = await request(
      'addLostReport',
      { body: { ...draft, clientId, photos } },
      { signal },
    )
    remember(report)
    await refreshLists()
    toast(
      report.type === 'lost'
        ? 'Your report is up, and owners nearby are being alerted'
        : 'Your report is up',
      {
        onPress: () => navigationRef.navigate('LostReport', { reportId: report.id }),
      },
    )
  },
})

export async function postReport(draft: ReportDraft, replacedWriteId?: string) {
  const photos = await Promise.all(
    draft.photos.map(async (photo) => (typeof photo === 'string' ? photo : keepFile(photo))),
  )
  newReports.add({ draft: { ...draft, photos } })
  if (replacedWriteId) outbox.discard(replacedWriteId)
}

export async function editReport(id: string, draft: ReportDraft) {
  const body = { ...draft, photos: await uploadAll(draft.photos) }
  remember(await request('updateLostReport', { params: { id }, body }))
  void refreshLists()
}

export const useUpdateReport = () =>
  useWrite('updateLostReport', {
    onSuccess: remember,
    invalidates: ['listLostReports', 'listMyLostReports'],
  })

export const useDeleteReport = (onSuccess: () => void) =>
  useWrite('deleteLostReport', { onSuccess, invalidates: ['listLostReports', 'listMyLostReports'] })
