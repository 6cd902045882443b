export const ReportSheet = (_: {
  target: { targetType: 'user' | 'dog'; targetId: string } | null
  onClose: () => void
}) => null
