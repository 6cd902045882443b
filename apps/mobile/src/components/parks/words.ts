import { dogCountLabel, MINUTE, type Roster, type RosterEntry } from '@romp/shared'
import type { Visit } from '@/store/visit-steps'

/** "5 dogs, 1 needs space". The tags are counted among the dogs shown, never the hidden ones. */
export function rosterSummary({ count, items }: Pick<Roster, 'count' | 'items'>): string {
  const tagged = (tag: string) => items.filter(({ dog }) => dog.temperament === tag).length
  const [wary, learning] = [tagged('needs_space'), tagged('in_training')]
  return [
    dogCountLabel(count),
    wary > 0 && `${wary} ${wary === 1 ? 'needs' : 'need'} space`,
    learning > 0 && `${learning} in training`,
  ]
    .filter(Boolean)
    .join(', ')
}

/** Your own dogs, then friends', and the latest arrival first within each. */
export function inRosterOrder(items: RosterEntry[], myId: string): RosterEntry[] {
  const rank = ({ owner, isFriend }: RosterEntry) => (owner.id === myId ? 0 : isFriend ? 1 : 2)
  return [...items].sort(
    (a, b) =>
      rank(a) - rank(b) ||
      b.arrivedAt.localeCompare(a.arrivedAt) ||
      a.dog.name.localeCompare(b.dog.name),
  )
}

/** Rough on purpose: enough to guess whether a dog will still be there. */
export function arrivalWords(arrivedAt: string, now: number): string {
  const minutes = (now - Date.parse(arrivedAt)) / MINUTE
  if (minutes < 5) return 'Just arrived'
  if (minutes < 53) return `Here about ${Math.round(minutes / 5) * 5} min`
  return minutes < 75 ? 'Here about an hour' : 'Here over an hour'
}

export function timeLeftWords({ endsAt }: Visit, now: number, isOnline: boolean): string {
  if (endsAt === null) return isOnline ? 'Sending…' : 'Waiting for a signal'
  return `${Math.min(90, Math.ceil((endsAt - now) / MINUTE))} min left`
}

export const namesOf = (names: string[]) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : (names[0] ?? '')
