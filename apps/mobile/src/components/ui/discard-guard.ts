import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { confirm } from './overlays'

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  })

/** Asks before a screen with unsaved input closes. Call the result before leaving after a save. */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation()
  const released = useRef(false)
  usePreventRemove(unsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action)
    if (released.current) leave()
    else void confirmDiscard().then((discard) => discard && leave())
  })
  return () => {
    released.current = true
  }
}
