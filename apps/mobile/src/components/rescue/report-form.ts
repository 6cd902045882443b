import { lastSeenPoint, point, type Dog, type Point } from '@romp/shared'
import { format, parseISO } from 'date-fns'
import { z } from 'zod'
import { reportDraft, type ReportDraft } from '@/hooks/api/rescue'
import { serverNow } from '@/services/clock'

const momentOf = ({ date, time }: { date: string; time: string }) => parseISO(`${date}T${time}`)

export const reportForm = reportDraft
  .omit({ lastSeenLat: true, lastSeenLng: true, lastSeenAt: true })
  .extend({ pin: point, date: z.iso.date('Choose a date'), time: z.iso.time('Choose a time') })
  .refine((values) => !(momentOf(values).getTime() > serverNow()), {
    path: ['time'],
    error: 'This is in the future',
  })
  .transform(({ pin, date, time, ...rest }) => ({
    ...rest,
    lastSeenLat: pin.lat,
    lastSeenLng: pin.lng,
    lastSeenAt: momentOf({ date, time }).toISOString(),
  }))

export type ReportValues = z.input<typeof reportForm>

const whenFields = (at: string | number) => ({
  date: format(at, 'yyyy-MM-dd'),
  time: format(at, 'HH:mm'),
})

export const valuesOfReport = (report: ReportDraft): ReportValues => ({
  type: report.type,
  dogName: report.dogName ?? '',
  breed: report.breed,
  description: report.description,
  photos: report.photos,
  pin: lastSeenPoint(report),
  ...whenFields(report.lastSeenAt),
})

/** To about 100 m: everyone sees the pin, and one that is left alone must not give away a home. */
const blurred = (degrees: number) => Math.round(degrees * 1000) / 1000

export const newValues = (near: Point, dog?: Dog): ReportValues => ({
  type: 'lost',
  dogName: dog?.name ?? '',
  breed: dog?.breed ?? '',
  description: dog ? `${dog.name} is missing. Please message me if you have seen them.` : '',
  photos: dog?.photoUrl ? [dog.photoUrl] : [],
  pin: { lat: blurred(near.lat), lng: blurred(near.lng) },
  ...whenFields(serverNow()),
})
