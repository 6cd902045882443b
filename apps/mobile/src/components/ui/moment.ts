export interface MomentProps {
  mode: 'date' | 'time'
  label: string
  error?: string
  value: string | null | undefined
  onChange: (value: string | null) => void
  min?: string
  max?: string
  /** Offers a way back to no value. */
  optional?: boolean
}
