import { createNavigationContainerRef, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { RootParams } from './types'

export type { ScreenProps } from './types'

/** Opens any screen from any other. A tab is `navigate('Tabs', { screen: 'Map' }, { pop: true })`. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RootParams>>()

/** For code that runs outside every screen. */
export const navigationRef = createNavigationContainerRef<RootParams>()
