import type { ReactNode } from 'react'

const TONES = {
  plain: 'text-muted',
  good: 'text-good',
  warning: 'text-warning',
  danger: 'text-danger',
}

export function Badge({
  tone = 'plain',
  children,
}: {
  tone?: keyof typeof TONES
  children: ReactNode
}) {
  return (
    <span
      className={`shrink-0 rounded-full border border-current px-2 py-0.5 text-xs font-semibold ${TONES[tone]}`}
    >
      {children}
    </span>
  )
}
