import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While `active`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackPress(active: boolean, onBack: () => void) {
  const back = useEffectEvent(onBack)
  useEffect(() => {
    if (!active) return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back()
      return true
    })
    return () => listener.remove()
  }, [active])
}
