import type { ComponentProps } from 'react'

const TONES = {
  primary: 'bg-primary text-on-primary',
  outline: 'border border-edge bg-card',
  danger: 'bg-danger text-on-danger',
}

export type ButtonTone = keyof typeof TONES

export function Button({
  tone = 'outline',
  className = '',
  ...props
}: ComponentProps<'button'> & { tone?: ButtonTone }) {
  return (
    <button
      type="button"
      className={`inline-flex min-h-11 shrink-0 cursor-pointer items-center justify-center gap-2 rounded-xl px-4 font-semibold transition-transform hover:brightness-105 active:scale-95 disabled:cursor-default disabled:opacity-60 ${TONES[tone]} ${className}`}
      {...props}
    />
  )
}
