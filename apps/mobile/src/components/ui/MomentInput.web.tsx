import { radius, space, typeScale, useTheme } from '@/theme'
import type { MomentProps } from './moment'

export function MomentInput({ mode, label, error, value, onChange, min, max }: MomentProps) {
  const { colors, dark } = useTheme()
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={!!error}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        paddingInline: space.md,
        border: `1px solid ${error ? colors.danger : colors.inputEdge}`,
        borderRadius: radius.md,
        background: colors.card,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `${typeScale.body.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif`,
      }}
    />
  )
}
