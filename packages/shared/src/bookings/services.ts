import { z } from 'zod'

export const providerKind = z.enum(['sitter', 'trainer'])
export const bookingService = z.enum([
  'boarding',
  'drop_in',
  'walk',
  'house_sitting',
  'session',
  'package',
])

export type ProviderKind = z.output<typeof providerKind>
export type BookingService = z.output<typeof bookingService>

export const PROVIDER_KIND_LABEL: Record<ProviderKind, string> = {
  sitter: 'Sitter',
  trainer: 'Trainer',
}

export const SERVICES_OF_KIND: Record<ProviderKind, BookingService[]> = {
  sitter: ['walk', 'drop_in', 'boarding', 'house_sitting'],
  trainer: ['session', 'package'],
}

/** Each service's name, and what one charge of its rate buys. */
export const SERVICE_TERMS = {
  boarding: { label: 'Boarding', per: 'night' },
  drop_in: { label: 'Drop-in', per: 'visit' },
  walk: { label: 'Walk', per: 'walk' },
  house_sitting: { label: 'House sitting', per: 'night' },
  session: { label: 'Training session', per: 'session' },
  package: { label: 'Training package', per: 'package' },
} as const satisfies Record<BookingService, { label: string; per: string }>

/** A stay is priced by the night, and does not stop the provider from taking visits. */
export const isStay = (service: BookingService) => SERVICE_TERMS[service].per === 'night'
