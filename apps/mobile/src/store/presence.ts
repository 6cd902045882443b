import { presenceAt, TYPING_LASTS_MS, type Presence } from '@romp/shared'
import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { serverNow } from '@/services/clock'
import { onSessionEnd } from './session'

/** Times on the server's clock, by user id. */
export type Stamps = Readonly<Record<string, number>>

interface PresenceState {
  lastActiveAt: Stamps
  typingUntil: Stamps
  /** Every dot is judged at this one moment, so no two can disagree. */
  now: number
}

export interface Sighting {
  userId: string
  lastActiveAt: string | null
}

const nobody = (): PresenceState => ({ lastActiveAt: {}, typingUntil: {}, now: serverNow() })

export const usePresenceStore = create(nobody)

let timer: ReturnType<typeof setTimeout> | undefined

/** Judges every dot afresh, and sets the one timer for the next moment at which any changes. */
export function redrawPresence(change: Partial<PresenceState> = {}) {
  const now = serverNow()
  usePresenceStore.setState({ ...change, now })
  const { lastActiveAt, typingUntil } = usePresenceStore.getState()
  const changes = [
    ...Object.values(lastActiveAt).map((at) => presenceAt(at, now).changesAt),
    ...Object.values(typingUntil).filter((until) => until > now),
  ]
  clearTimeout(timer)
  if (changes.length > 0) timer = setTimeout(() => redrawPresence(), Math.min(...changes) - now)
}

onSessionEnd(() => redrawPresence(nobody()))

/** A time never moves back. Null clears the dot, and any "Typing…" with it. */
export function noteSightings(sightings: Sighting[]) {
  const state = usePresenceStore.getState()
  const stamps = new Map(Object.entries(state.lastActiveAt))
  const typing = new Map(Object.entries(state.typingUntil))
  for (const { userId, lastActiveAt } of sightings) {
    if (lastActiveAt === null) {
      if (stamps.delete(userId)) typing.delete(userId)
    } else stamps.set(userId, Math.max(Date.parse(lastActiveAt), stamps.get(userId) ?? 0))
  }
  redrawPresence({
    lastActiveAt: Object.fromEntries(stamps),
    typingUntil: Object.fromEntries(typing),
  })
}

export function noteTyping(userId: string, isTyping: boolean) {
  const { typingUntil } = usePresenceStore.getState()
  const until = isTyping ? serverNow() + TYPING_LASTS_MS : 0
  if (isTyping || typingUntil[userId]) {
    redrawPresence({ typingUntil: { ...typingUntil, [userId]: until } })
  }
}

function presenceOf({ lastActiveAt, now }: PresenceState, userId: string) {
  const at = lastActiveAt[userId]
  return at === undefined ? undefined : presenceAt(at, now)
}

export const isActive = (userId: string, state = usePresenceStore.getState()) =>
  presenceOf(state, userId)?.level === 'active'

/** Without a level there is nothing to show: hidden and never active look the same. */
export type ShownPresence = Partial<Pick<Presence, 'level' | 'label'>> & { isTyping: boolean }

/** Draws again only when what is shown of this one person changes. */
export const usePresence = (userId: string): ShownPresence =>
  usePresenceStore(
    useShallow((state) => {
      const presence = presenceOf(state, userId)
      const isTyping = (state.typingUntil[userId] ?? 0) > state.now
      return { level: presence?.level, label: presence?.label, isTyping }
    }),
  )
