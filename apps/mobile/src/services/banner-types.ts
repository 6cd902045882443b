import type { Notification } from '@romp/shared'

export interface Banners {
  register: () => Promise<string | null>
  /** False when the system will not show it, and the app must. */
  show: (notification: Notification) => Promise<boolean>
  onTap: (listener: (notification: Notification) => void) => () => void
  clear: () => void
}
