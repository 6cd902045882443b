import type { TextStyle } from 'react-native'

/** Lifts text off the streets under it. */
export const halo = (color: string): TextStyle => ({
  textShadowColor: color,
  textShadowOffset: { width: 0, height: 0 },
  textShadowRadius: 3,
})
