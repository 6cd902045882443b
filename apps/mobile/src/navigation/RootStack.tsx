import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { headerOptions } from './header-options'
import { screenNames, screenTable } from './screen-table'
import { Tabs } from './Tabs'
import type { FeatureParams, RootParams } from './types'

const Stack = createNativeStackNavigator<RootParams>()

function screenOf<Name extends keyof FeatureParams>(name: Name) {
  const { component, title, options } = screenTable[name]
  return (
    <Stack.Screen key={name} name={name} component={component} options={{ title, ...options }} />
  )
}

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={({ navigation }) => headerOptions(() => navigation.goBack())}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      {screenNames.map(screenOf)}
    </Stack.Navigator>
  )
}
