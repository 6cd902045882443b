import type { KeyValues } from './storage-types'

const ROOT = 'romp.account.'

const prefixOf = (accountId: string) => `${ROOT}${accountId}.`

/** One account's part of the device. Once closed it drops writes, so a late one leaves no trace. */
export function openAccountStorage(device: KeyValues, accountId: string) {
  const prefix = prefixOf(accountId)
  let open = true
  const storage: KeyValues = {
    getItem: (key) => device.getItem(prefix + key),
    setItem: (key, value) => (open ? device.setItem(prefix + key, value) : Promise.resolve()),
    removeItem: (key) => device.removeItem(prefix + key),
    getAllKeys: async () =>
      (await device.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  }
  const close = () => {
    open = false
  }
  return { storage, close }
}

export async function wipeAccounts(device: KeyValues, { except }: { except?: string } = {}) {
  const doomed = (await device.getAllKeys()).filter(
    (key) => key.startsWith(ROOT) && !(except && key.startsWith(prefixOf(except))),
  )
  await Promise.all(doomed.map((key) => device.removeItem(key)))
}
