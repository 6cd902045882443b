import type { DeviceStorage, KeyValues } from './storage-types'

const PER_TAB = 'romp.per-tab'

/** Turns a refusal, such as a full disk, into a rejection. */
const using = <Result>(use: (area: Storage) => Result) =>
  new Promise<Result>((resolve) =>
    resolve(use(sessionStorage.getItem(PER_TAB) ? sessionStorage : localStorage)),
  )

const browser: KeyValues = {
  getItem: (key) => using((area) => area.getItem(key)),
  setItem: (key, value) => using((area) => area.setItem(key, value)),
  removeItem: (key) => using((area) => area.removeItem(key)),
  getAllKeys: () => using((area) => Object.keys(area)),
}

export const deviceStorage: DeviceStorage = {
  secrets: browser,
  data: browser,
  keepToTab(perTab) {
    if (perTab) sessionStorage.setItem(PER_TAB, 'yes')
    else sessionStorage.removeItem(PER_TAB)
  },
}
