import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
import { documentTitle, useNavigationTheme } from './navigation-theme'

const Stack = createNativeStackNavigator()

/** A screen that comes before the tabs. It reads no links, so a link waits for the tabs to open. */
export function Standalone({ title, screen }: { title: string; screen: ComponentType }) {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={title} component={screen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
