import { useBackPress } from './use-back-press'

/** Takes Android's back button, but not a browser's Escape, for a step that is not a screen. */
export const useHardwareBack = (goBack: () => void) => useBackPress(true, goBack)
