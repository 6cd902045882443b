import type { Audience } from '@romp/shared'

export const AudiencePicker = (_: {
  value: Audience | null
  onChange: (value: Audience) => void
}) => null
