import {
  bookingService,
  parseDollars,
  providerInput,
  providerKind,
  SERVICES_OF_KIND,
  type ProviderApplication,
  type ProviderKind,
} from '@romp/shared'
import type { Control } from 'react-hook-form'
import { z } from 'zod'

const DEFAULT_RADIUS_KM = 10

export const SUGGESTED_SPECIALTIES: Record<ProviderKind, string[]> = {
  sitter: ['Puppies', 'Senior dogs', 'Large dogs', 'Nervous dogs', 'Medication', 'First aid'],
  trainer: ['Puppies', 'Obedience', 'Recall', 'Leash walking', 'Reactivity', 'Separation anxiety'],
}

/** Not a number when it cannot be read, which the route's schema then refuses beside its field. */
const centsOf = (typed: string) => parseDollars(typed) ?? NaN
const dollarsOf = (cents?: number) => (cents === undefined ? '' : (cents / 100).toFixed(2))

const typedProfile = z.object({
  kind: providerKind,
  services: z.array(bookingService),
  rates: z.partialRecord(bookingService, z.string()),
  packages: z.array(z.object({ sessions: z.string(), priceCents: z.string() })),
  radiusKm: z.string(),
  specialties: z.array(z.string()),
  about: z.string(),
  documents: z.array(z.string()),
})

export type TypedProfile = z.output<typeof typedProfile>

export const offeredIn = ({ kind, services }: Pick<TypedProfile, 'kind' | 'services'>) =>
  SERVICES_OF_KIND[kind].filter((service) => services.includes(service))

/** What is typed, as the route takes it. Prices of services that are switched off are left out. */
export const providerForm = typedProfile
  .transform((typed): z.input<typeof providerInput> => {
    const services = offeredIn(typed)
    const rated = services.filter((service) => service !== 'package')
    return {
      ...typed,
      services,
      rates: Object.fromEntries(rated.map((each) => [each, centsOf(typed.rates[each] ?? '')])),
      packages: (services.includes('package') ? typed.packages : []).map((each) => ({
        sessions: Number(each.sessions),
        priceCents: centsOf(each.priceCents),
      })),
      radiusKm: Number(typed.radiusKm),
    }
  })
  .pipe(providerInput)

export type ProviderControl = Control<TypedProfile, unknown, z.output<typeof providerForm>>

export const BLANK_PACKAGE = { sessions: '', priceCents: '' }

export function typedProfileOf(profile: ProviderApplication | null): TypedProfile {
  const packages = (profile?.packages ?? []).map(({ sessions, priceCents }) => ({
    sessions: String(sessions),
    priceCents: dollarsOf(priceCents),
  }))
  return {
    kind: profile?.kind ?? 'sitter',
    services: profile?.services ?? [],
    rates: Object.fromEntries(
      bookingService.options.map((service) => [service, dollarsOf(profile?.rates[service])]),
    ),
    packages: packages.length > 0 ? packages : [BLANK_PACKAGE],
    radiusKm: String(profile?.radiusKm ?? DEFAULT_RADIUS_KM),
    specialties: profile?.specialties ?? [],
    about: profile?.about ?? '',
    documents: profile?.documents ?? [],
  }
}
