import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { Modal, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { OverlayHost } from '@/components/ui'
import { themedStyles } from '@/theme'

interface Props {
  label: string
  onClose: () => void
  children: ReactNode
}

/** A black screen over everything, which Android's back button and Escape close. */
export function Stage({ label, onClose, children }: Props) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.stage}>
        <View style={{ flex: 1, marginTop: top, marginBottom: bottom }}>{children}</View>
      </GestureHandlerRootView>
      <OverlayHost />
    </Modal>
  )
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
}))
