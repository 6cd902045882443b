import { NavigationContainer } from '@react-navigation/native'
import { PRODUCT_NAME } from '@romp/shared'
import { ChatEffects } from '@/components/chat/ChatEffects'
import { ParkEffects } from '@/components/parks/ParkEffects'
import { navigationRef } from '@/navigation'
import { linking } from '@/navigation/linking'
import { useNavigationTheme } from '@/navigation/navigation-theme'
import { RootStack } from '@/navigation/RootStack'

export function SignedIn() {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · ${PRODUCT_NAME}`,
      }}
    >
      <RootStack />
      <ParkEffects />
      <ChatEffects />
    </NavigationContainer>
  )
}
