import { create } from 'zustand'
import { Listeners } from '@/lib/listeners'

export interface Session {
  token: string
  accountId: string
}

interface SessionState {
  /** False until the device has been asked for a saved session. */
  restored: boolean
  session: Session | null
  /** The server ended the last session, and Sign-in says so. */
  expired: boolean
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  session: null,
  expired: false,
}))

/** Told the token that the server no longer accepts. */
export const tokenRefusals = new Listeners<[token: string]>()

/** A store that holds anything of an account's resets itself here. */
export const onSessionEnd = (listener: () => void) =>
  useSession.subscribe(({ session }, before) => {
    if (before.session && session !== before.session) listener()
  })
