import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import type { Person } from '@romp/shared'
import { queryClient } from './query-client'

interface SessionState {
  current: { token: string; admin: Person } | null
}

/** Apart from the phone app's session, which shares this origin. */
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ current: null }), { name: 'romp.console' }),
)

export function forgetSession(): void {
  useSession.setState({ current: null })
  queryClient.clear()
}
