import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { IconButton } from '@/components/ui'

/** The navigator's own is smaller than a thumb on the web. */
export const backButton = (goBack: () => void): NativeStackNavigationOptions => ({
  headerLeft: ({ canGoBack }) =>
    canGoBack && <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />,
})
