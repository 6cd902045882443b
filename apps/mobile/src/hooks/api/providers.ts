import type { Input, ProviderApplication } from '@romp/shared'
import { request } from '@/services/http'
import { queryClient } from '@/services/query-client'
import { requireConnection } from './bookings'
import { invalidate, keyOf } from './keys'
import { useRoute } from './route'

export const useProvider = (userId: string) =>
  useRoute('getProvider', { params: { userId } }, { persist: true })

export const useMyProvider = () => useRoute('getMyProvider', {}, { persist: true })

function keep(profile: ProviderApplication) {
  queryClient.setQueryData(keyOf('getMyProvider'), { profile })
  void invalidate('getProvider', 'getUser', 'listEarnings')
}

export const saveMyProvider = async (body: Input<'saveMyProvider'>['body']) =>
  keep(await request('saveMyProvider', { body }))

export async function setUpPayouts() {
  requireConnection()
  keep(await request('setUpPayouts'))
}
