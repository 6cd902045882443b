import { useEffect, useEffectEvent } from 'react'

/** While `active`, Escape calls `onBack`. It listens on the way down, since inputs keep their keys. */
export function useBackPress(active: boolean, onBack: () => void) {
  const press = useEffectEvent(({ key }: KeyboardEvent) => key === 'Escape' && onBack())
  useEffect(() => {
    if (!active) return
    const listener = (event: KeyboardEvent) => press(event)
    addEventListener('keydown', listener, true)
    return () => removeEventListener('keydown', listener, true)
  }, [active])
}
