import { AppState } from 'react-native'

// iOS is `inactive` under a system prompt, where the user has not left.
const isInFront = (state: string) => state !== 'background'

export const isForeground = () => isInFront(AppState.currentState)

export function onForegroundChange(listener: (foreground: boolean) => void) {
  let last = isForeground()
  const subscription = AppState.addEventListener('change', (state) => {
    if (isInFront(state) === last) return
    last = !last
    listener(last)
  })
  return () => subscription.remove()
}
