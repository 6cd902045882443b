import { useEffect, useId } from 'react'
import { afterModalLeaves } from '@/services/modal-turn'
import { Button } from './Button'
import { ListRow } from './ListRow'
import { toastError, useOverlays, type MenuAction } from './overlays'
import { SheetFrame } from './SheetFrame'
import { Text } from './Text'
import { ToastView } from './ToastView'

const closeMenu = () => useOverlays.setState({ menu: undefined })

function choose({ onPress }: MenuAction) {
  closeMenu()
  afterModalLeaves(() => void Promise.resolve(onPress()).catch(toastError))
}

/**
 * Draws `confirm`, `showMenu` and `toast`. iOS shows a modal over another only from inside it, so
 * every modal mounts a host and the newest host draws.
 */
export function OverlayHost() {
  const id = useId()
  const { question, menu, toast, hosts } = useOverlays()
  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }))
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((h) => h !== id) }))
  }, [id])
  if (hosts.at(-1) !== id) return null

  const sheet = question ? (
    <SheetFrame
      title={question.title}
      onClose={() => question.answer(false)}
      footer={
        <>
          <Button
            label={question.confirmLabel}
            variant={question.danger ? 'danger' : 'primary'}
            onPress={() => question.answer(true)}
          />
          <Button
            label={question.cancelLabel ?? 'Cancel'}
            variant="outline"
            onPress={() => question.answer(false)}
          />
        </>
      }
    >
      {!!question.message && <Text color="textSecondary">{question.message}</Text>}
    </SheetFrame>
  ) : (
    menu && (
      <SheetFrame flush title={menu.title} onClose={closeMenu}>
        {menu.actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            danger={action.danger}
            trailing={null}
            onPress={() => choose(action)}
          />
        ))}
      </SheetFrame>
    )
  )
  return (
    <>
      {sheet}
      {toast && <ToastView toast={toast} />}
    </>
  )
}
