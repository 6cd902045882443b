export const ChatEffects = () => null
