import { dogCountLabel, heatLevel, LEVEL_LABEL, type Trend } from '@romp/shared'

/** Where the map's numbers come from: the socket, the device's cache, or past weeks. */
export type Basis = 'live' | 'stale' | 'usual'

/** What is known of one park's dogs. */
export interface Reading {
  basis: Basis
  /** Null when nothing is known, which is not the same as none. */
  count: number | null
  trend?: Trend | null
}

const HEDGE = { stale: 'Was', usual: 'Usually' }

/** "Busy", "Was quiet" or "Usually moderate". Empty when there is nothing to say. */
export function levelWords({ basis, count }: Reading): string {
  if (count === null) return basis === 'usual' ? 'Too few visits to say' : ''
  const level = LEVEL_LABEL[heatLevel(count)]
  return basis === 'live' ? level : `${HEDGE[basis]} ${level.toLowerCase()}`
}

export const dogWords = ({ basis, count }: Reading) =>
  count ? `${basis === 'usual' ? 'about ' : ''}${dogCountLabel(count)}` : ''
