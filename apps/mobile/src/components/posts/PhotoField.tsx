export const PhotoField = (_: {
  label: string
  value: string | null
  onChange: (url: string | null) => void
  onBusy?: (busy: boolean) => void
}) => null
