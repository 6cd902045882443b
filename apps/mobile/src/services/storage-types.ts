export interface KeyValues {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
  getAllKeys: () => Promise<readonly string[]>
}

export interface DeviceStorage {
  secrets: Omit<KeyValues, 'getAllKeys'>
  data: KeyValues
  /** In the demo each browser tab is a person of its own. Phones ignore this. */
  keepToTab: (perTab: boolean) => void
}
