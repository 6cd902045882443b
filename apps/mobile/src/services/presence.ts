import { PING_EVERY_MS } from '@romp/shared'
import {
  isActive,
  noteSightings,
  noteTyping,
  redrawPresence,
  usePresenceStore,
  type Sighting,
  type Stamps,
} from '@/store/presence'
import { onClockChange } from './clock'
import { isForeground, onForegroundChange } from './foreground'
import { CACHE_LIFE_MS, queryClient } from './query-client'
import { socket } from './socket'

/** The stamps ride in the account's saved cache, so they are restored and wiped with it. */
const SAVED_STAMPS = ['presence']
queryClient.setQueryDefaults(SAVED_STAMPS, { meta: { persist: true }, gcTime: CACHE_LIFE_MS })

const saveStamps = () =>
  queryClient.setQueryData<Stamps>(SAVED_STAMPS, usePresenceStore.getState().lastActiveAt)

export function recordSightings(sightings: Sighting[]) {
  noteSightings(sightings)
  saveStamps()
}

/** Pings while the app is in the foreground. A socket that is merely open says nothing. */
function pingWhileInFront() {
  let beat: ReturnType<typeof setInterval> | undefined
  const ping = () => socket.send({ type: 'presence.ping' })
  function restart() {
    clearInterval(beat)
    if (isForeground() && ping()) beat = setInterval(ping, PING_EVERY_MS)
  }
  return [socket.onOpen(restart), onForegroundChange(restart), () => clearInterval(beat)]
}

/** Keeps the presence store true, and gives the ways to stop. */
export function followPresence(onTurnedActive: (userId: string) => void) {
  redrawPresence({ lastActiveAt: queryClient.getQueryData<Stamps>(SAVED_STAMPS) ?? {} })
  return [
    ...pingWhileInFront(),
    socket.on('presence', (sighting) => {
      const wasActive = isActive(sighting.userId)
      noteSightings([sighting])
      // Renewing a green dot is not worth a write to the disk: the next refresh saves it.
      if (wasActive && sighting.lastActiveAt !== null) return
      saveStamps()
      if (isActive(sighting.userId)) onTurnedActive(sighting.userId)
    }),
    socket.on('typing', ({ userId }) => noteTyping(userId, true)),
    socket.on('message', ({ message }) => noteTyping(message.senderId, false)),
    onClockChange(() => redrawPresence()),
    onForegroundChange((foreground) => (foreground ? redrawPresence() : saveStamps())),
  ]
}
