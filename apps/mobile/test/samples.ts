import type { Account, OwnDog } from '@romp/shared'

export const NOW = '2027-03-01T15:00:00.000Z'

export const idOf = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`

export const listOf = <Item>(...items: Item[]) => ({ items, nextCursor: null })

export const anAccount = (more: Partial<Account> = {}): Account => ({
  id: idOf(1),
  email: 'sam@example.com',
  displayName: 'Sam',
  avatarUrl: null,
  homeLat: 40.7265,
  homeLng: -73.9815,
  homeName: 'New York',
  alertRadiusKm: 10,
  hideActivity: false,
  audience: null,
  mutedKinds: [],
  isPremium: false,
  premiumSince: null,
  founderNo: null,
  charter: false,
  isAdmin: false,
  isSample: false,
  lastActiveAt: null,
  createdAt: NOW,
  ...more,
})

export const aDog = (more: Partial<OwnDog> = {}): OwnDog => ({
  id: idOf(100),
  ownerId: idOf(1),
  name: 'Biscuit',
  breed: 'Beagle',
  birthDate: null,
  photoUrl: null,
  size: null,
  temperament: null,
  notes: '',
  ...more,
})
