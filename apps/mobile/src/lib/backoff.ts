const FIRST_DELAY_MS = 600

/** Doubles with each failure up to `longestMs`. Half is random, so clients do not return as one. */
export function backoffDelay(failures: number, longestMs: number, random: () => number): number {
  const ceiling = Math.min(longestMs, FIRST_DELAY_MS * 2 ** failures)
  return (ceiling * (1 + random())) / 2
}
