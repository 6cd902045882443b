import type { Notification } from '@romp/shared'
import { banners } from './banners'
import { socket } from './socket'

interface PushService {
  /** Asks for permission, and answers with the device's push token if it has one. */
  register: () => Promise<string | null>
  onMessage: (listener: (notification: Notification) => void) => () => void
}

/** The local version: messages come over the socket, so a closed app is not woken. */
export const pushService: PushService = {
  register: () => banners.register(),
  onMessage: (listener) => socket.on('notification', ({ notification }) => listener(notification)),
}

const suppressors = new Set<(notification: Notification) => boolean>()

/** No banner shows for what `matches`, until the returned function is called. */
export function suppressBanners(matches: (notification: Notification) => boolean) {
  suppressors.add(matches)
  return () => void suppressors.delete(matches)
}

export const isSuppressed = (notification: Notification) =>
  [...suppressors].some((matches) => matches(notification))
