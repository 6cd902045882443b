import type { LucideIcon } from 'lucide-react-native'
import { create } from 'zustand'
import { messageOf } from '@/services/api-error'
import { afterModalLeaves } from '@/services/modal-turn'

interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}

export interface MenuAction {
  label: string
  icon?: LucideIcon
  danger?: boolean
  onPress: () => unknown
}

export interface Toast {
  text: string
  title?: string
  icon?: LucideIcon
  danger?: boolean
  onPress?: () => void
}

interface Overlays {
  question?: Question & { answer: (confirmed: boolean) => void }
  menu?: { title: string; actions: MenuAction[] }
  toast?: Toast
  /** Mounted hosts, of which the last one draws. */
  hosts: string[]
}

export const useOverlays = create<Overlays>(() => ({ hosts: [] }))

export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false)
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: undefined })
      afterModalLeaves(() => resolve(confirmed))
    }
    useOverlays.setState({ question: { ...question, answer } })
  })
}

/** Falsy entries are left out, so an action can be written as `isMine && {...}`. */
export function showMenu(title: string, actions: (MenuAction | false | null | undefined)[]) {
  useOverlays.setState({ menu: { title, actions: actions.filter((action) => !!action) } })
}

export function toast(text: string, options?: Omit<Toast, 'text'>) {
  useOverlays.setState({ toast: { text, ...options } })
}

export const toastError = (error: unknown) => toast(messageOf(error), { danger: true })

export function closeOverlays() {
  useOverlays.getState().question?.answer(false)
  useOverlays.setState({ menu: undefined, toast: undefined })
}
