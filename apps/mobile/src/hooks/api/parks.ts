import { HEAT_REFRESH_MS, HOUR } from '@romp/shared'
import { usePages, useRoute } from './route'

export const useUsualWeek = (id: string) =>
  useRoute('getUsualWeek', { params: { id } }, { persist: true, staleTime: HOUR })

/** Like the roster, it is never saved on the device. */
export const usePastVisits = (id: string) =>
  usePages(
    'listPastVisits',
    { params: { id }, query: { limit: 5 } },
    { refetchInterval: HEAT_REFRESH_MS, gcTime: 0 },
  )
