import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { AccountGate } from '@/components/shell/AccountGate'
import { Providers } from '@/components/shell/Providers'
import { SignedIn } from '@/components/shell/SignedIn'
import { restoreSession } from '@/services/auth'
import { useSession } from '@/store/session'

export function App() {
  const { session } = useSession()
  useEffect(() => void restoreSession(), [])
  return (
    <Providers>
      <StatusBar style="auto" />
      {session && (
        <AccountGate>
          <SignedIn />
        </AccountGate>
      )}
    </Providers>
  )
}
