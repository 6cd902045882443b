import { useLayoutEffect, useRef, type KeyboardEvent } from 'react'

/** Props that make the input as high as its text, and Enter send it. Shift+Enter makes a new line. */
export function useComposerInput(text: string, send: () => void): object {
  const ref = useRef<HTMLTextAreaElement>(null)
  useLayoutEffect(() => {
    const area = ref.current
    if (!area) return
    area.style.height = 'auto'
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`
  }, [text])

  function onKeyPress(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return
    event.preventDefault()
    send()
  }
  return { ref, rows: 1, onKeyPress }
}
