import { NavigationContainer } from '@react-navigation/native'
import { useState } from 'react'
import { ChatEffects } from '@/components/chat/ChatEffects'
import { NotificationEffects } from '@/components/notifications/NotificationEffects'
import { ParkEffects } from '@/components/parks/ParkEffects'
import { useMe } from '@/hooks/api/account'
import { navigationRef } from '@/navigation'
import { linking } from '@/navigation/linking'
import { documentTitle, useNavigationTheme } from '@/navigation/navigation-theme'
import { RootStack } from '@/navigation/RootStack'
import { Standalone } from '@/navigation/Standalone'
import { OnboardingScreen } from '@/screens/OnboardingScreen'

export function SignedIn() {
  const theme = useNavigationTheme()
  const [ready, setReady] = useState(false)
  if (useMe().homeLat === null) return <Standalone title="Welcome" screen={OnboardingScreen} />
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <RootStack />
      <ParkEffects />
      <ChatEffects />
      {ready && <NotificationEffects />}
    </NavigationContainer>
  )
}
