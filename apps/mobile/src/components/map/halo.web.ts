import type { TextStyle } from 'react-native'

/** Lifts text off the streets under it. The web takes only the shorthand. */
export const halo = (color: string): TextStyle & { textShadow: string } => ({
  textShadow: `0 0 2px ${color}, 0 0 4px ${color}`,
})
