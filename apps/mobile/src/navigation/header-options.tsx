import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { headerTitleStyle } from './navigation-theme'

/** Phones keep the system's own back button. */
export const headerOptions = (_goBack: () => void): NativeStackNavigationOptions => ({
  headerTitleStyle,
  headerBackButtonDisplayMode: 'minimal',
})
