import { useLayoutEffect, useRef } from 'react'

export function useGrowingInput(text: string): object {
  const ref = useRef<HTMLTextAreaElement>(null)
  useLayoutEffect(() => {
    const area = ref.current
    if (!area) return
    area.style.height = 'auto'
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`
  }, [text])
  return { ref, rows: 1 }
}
