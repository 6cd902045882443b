import { useState, type CSSProperties } from 'react'
import { radius, useTheme } from '@/theme'
import type { HourInputProps } from './HourInput'

/** The browser's own slider, unseen, over the bars that show the day's hours. */
export function HourInput({ hour, text, onChange }: HourInputProps) {
  const { colors } = useTheme()
  const [ringed, setRinged] = useState(false)
  return (
    <div style={{ ...FILL, outline: ringed ? `2px solid ${colors.text}` : 'none' }}>
      <input
        type="range"
        min={0}
        max={23}
        value={hour}
        aria-label="Hour"
        aria-valuetext={text}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onFocus={({ target }) => setRinged(target.matches(':focus-visible'))}
        onBlur={() => setRinged(false)}
        style={{ ...FILL, margin: 0, opacity: 0, cursor: 'ew-resize', touchAction: 'none' }}
      />
    </div>
  )
}

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  borderRadius: radius.sm,
}
