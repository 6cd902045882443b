import type { ReactNode } from 'react'
import { QueryView, Stack } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { AccountContext } from '@/hooks/api/account'

/** Holds its children back until the account is known, from the cache or the server. */
export function AccountGate({ children }: { children: ReactNode }) {
  const me = useRoute('getMe', {}, { persist: true })
  if (me.data) return <AccountContext value={me.data}>{children}</AccountContext>
  return (
    <Stack grow justify="center">
      <QueryView query={me}>{() => null}</QueryView>
    </Stack>
  )
}
