import {
  formatCents,
  SERVICE_TERMS,
  SERVICES_OF_KIND,
  shareOf,
  type BookingService,
  type Provider,
} from '@romp/shared'

/** One thing that can be booked: a service at its rate, or one package. */
export interface Offer {
  key: string
  service: BookingService
  sessions?: number
  label: string
  cents: number
  /** What the price buys, such as "per night". */
  unit: string
}

export function offersOf({ kind, services, rates, packages }: Provider): Offer[] {
  const offered = SERVICES_OF_KIND[kind].filter((service) => services.includes(service))
  return offered.flatMap((service): Offer[] => {
    if (service === 'package') {
      return packages.map(({ sessions, priceCents }) => ({
        key: `package-${sessions}`,
        service,
        sessions,
        label: `${sessions}-session package`,
        cents: priceCents,
        unit: `${formatCents(shareOf(priceCents, 1, sessions))} a session`,
      }))
    }
    const { label, per } = SERVICE_TERMS[service]
    const cents = rates[service]
    return cents === undefined ? [] : [{ key: service, service, label, cents, unit: `per ${per}` }]
  })
}
