import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { IconButton } from '@/components/ui'
import { headerTitleStyle } from './navigation-theme'

/** On the web the navigator brings a font of its own, and a back button smaller than a thumb. */
export const headerOptions = (goBack: () => void): NativeStackNavigationOptions => ({
  headerTitleStyle: { ...headerTitleStyle, fontFamily: 'System' },
  headerLeft: ({ canGoBack }) =>
    canGoBack && <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />,
})
