import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function lightHaptic() {
  // A phone without a haptic engine refuses, and nothing is lost.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined)
}
