export const MessageButton = (_: { userId: string }) => null
