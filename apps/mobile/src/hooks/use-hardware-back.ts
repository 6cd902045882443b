import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Takes Android's back button, for a step that is not a screen of its own. */
export function useHardwareBack(goBack: () => void) {
  const onBack = useEffectEvent(goBack)
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [])
}
