/** A browser has no light tap, only a buzz. */
export function lightHaptic() {}
