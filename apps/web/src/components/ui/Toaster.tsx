import { Check } from 'lucide-react'
import { create } from 'zustand'
import { SECOND } from '@romp/shared'

const SHOWN_MS = 4 * SECOND

const useToast = create(() => ({ text: '' }))
let timer: number | undefined

export function toast(text: string): void {
  useToast.setState({ text })
  clearTimeout(timer)
  timer = setTimeout(() => useToast.setState({ text: '' }), SHOWN_MS)
}

export function Toaster() {
  const { text } = useToast()
  return (
    <div
      aria-live="polite"
      className="pointer-events-none fixed inset-x-4 bottom-6 flex justify-center"
    >
      {text && (
        <p className="flex items-center gap-2 rounded-xl bg-ink px-4 py-3 text-page">
          <Check size={18} className="shrink-0" /> {text}
        </p>
      )}
    </div>
  )
}
