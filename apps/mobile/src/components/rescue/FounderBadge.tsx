export const FounderBadge = (_: { founderNo: number | null; charter: boolean }) => null
