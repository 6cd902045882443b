import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { AccountGate } from '@/components/shell/AccountGate'
import { CrashGuard } from '@/components/shell/CrashGuard'
import { Providers } from '@/components/shell/Providers'
import { SignedIn } from '@/components/shell/SignedIn'
import { closeOverlays } from '@/components/ui/overlays'
import { Standalone } from '@/navigation/Standalone'
import { SignInScreen } from '@/screens/SignInScreen'
import { restoreSession } from '@/services/auth'
import { onSessionEnd, useSession } from '@/store/session'

void SplashScreen.preventAutoHideAsync()
onSessionEnd(closeOverlays)

export function App() {
  const { restored, session } = useSession()
  useEffect(() => void restoreSession().then(SplashScreen.hideAsync), [])
  return (
    <Providers>
      <StatusBar style="auto" />
      <CrashGuard>
        {session ? (
          <AccountGate key={session.token}>
            <SignedIn />
          </AccountGate>
        ) : (
          restored && <Standalone title="Sign in" screen={SignInScreen} />
        )}
      </CrashGuard>
    </Providers>
  )
}
