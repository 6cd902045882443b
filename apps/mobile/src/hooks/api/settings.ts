import { accountChange, type Account } from '@romp/shared'
import { toastError } from '@/components/ui'
import { request } from '@/services/http'
import { defineWrite } from '@/store/outbox'
import { setMe, useMe } from './account'

const settingChanges = defineWrite({
  kind: 'settings',
  payload: accountChange,
  lane: () => 'settings',
  subject: (change) => Object.keys(change).join(),
  send: async (body, { signal }) => setMe(await request('updateMe', { body }, { signal })),
  onRefused: toastError,
})

/** The account with unsent changes laid over it, so that a switch moves at once and offline. */
export function useSettings() {
  const me = useMe()
  const unsent = settingChanges.useUnsent()
  return {
    settings: unsent.reduce<Account>((so, { payload }) => ({ ...so, ...payload }), me),
    isWaiting: unsent[0]?.state === 'waiting',
    change: settingChanges.add,
  }
}
