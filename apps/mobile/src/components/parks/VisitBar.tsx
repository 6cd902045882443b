export const VisitBar = () => null
