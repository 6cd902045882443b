import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { HOUR, type Input, type Point } from '@romp/shared'
import { users } from '../../src/db/schema/accounts'
import { ledgerEntries } from '../../src/db/schema/bookings'
import { paymentService } from '../../src/services/payments/payment-service'
import { verifyProvider } from '../../src/services/providers/verification'
import { FakePayments } from './payments'
import type { TestServer } from './server'

type Offer = Input<'saveMyProvider'>['body']
type Wish = Partial<Input<'requestBooking'>['body']> & { inHours?: number; hours?: number }

export const SITTER_OFFER = {
  kind: 'sitter',
  services: ['walk', 'boarding'],
  rates: { walk: 4000, boarding: 6000 },
  radiusKm: 10,
} satisfies Offer

export const TRAINER_OFFER = {
  kind: 'trainer',
  services: ['session', 'package'],
  rates: { session: 5000 },
  packages: [{ sessions: 3, priceCents: 10_000 }],
  radiusKm: 10,
} satisfies Offer

export const byId = ({ id }: { id: string }) => ({ params: { id } })
export const cancelOf = (booking: { id: string }) => ({ ...byId(booking), body: {} })

export async function signUpAdmin(server: TestServer) {
  const admin = await server.signUp('Ada')
  await server.ctx.db.update(users).set({ isAdmin: true }).where(eq(users.id, admin.id))
  return admin
}

/** A verified sitter with a $40 walk, unless `offer` says otherwise. */
export async function signUpProvider(server: TestServer, offer: Partial<Offer> = {}, home?: Point) {
  const provider = await server.signUp('Pat', home && { homeLat: home.lat, homeLng: home.lng })
  await provider.call('saveMyProvider', { body: { ...SITTER_OFFER, ...offer } })
  await verifyProvider(server.ctx, provider.id, provider.id)
  return provider
}

export const slotIn = (server: TestServer, inHours: number, hours = 1) => {
  const start = server.clock.now().getTime() + inHours * HOUR
  return { start: new Date(start).toISOString(), end: new Date(start + hours * HOUR).toISOString() }
}

/** An owner with a dog. `request` asks for an hour's walk in three days, unless told otherwise. */
export async function signUpClient(server: TestServer, providerId: string, name = 'Sam') {
  const owner = await server.signUp(name)
  const dog = await owner.addDog()
  const request = ({ inHours = 72, hours, ...wish }: Wish = {}) =>
    owner.call('requestBooking', {
      body: {
        clientId: randomUUID(),
        providerId,
        dogId: dog.id,
        service: 'walk',
        ...slotIn(server, inHours, hours),
        ...wish,
      },
    })
  return { ...owner, dog, request }
}

/** A provider and an owner. `book` gives a booking that is accepted and paid. */
export async function bookingPair(server: TestServer, offer?: Partial<Offer>) {
  const provider = await signUpProvider(server, offer)
  const owner = await signUpClient(server, provider.id)
  const book = async (wish?: Wish) =>
    provider.call('acceptBooking', byId(await owner.request(wish)))
  const read = (booking: { id: string }) => owner.call('getBooking', byId(booking))
  return { provider, owner, book, read }
}

export function fakePayments(server: TestServer, payments = new FakePayments()) {
  paymentService.replace(server.ctx, payments)
  return payments
}

/** A booking's ledger, as cents by kind. */
export async function ledgerOf(server: TestServer, { id }: { id: string }) {
  const rows = await server.ctx.db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.bookingId, id))
  return Object.fromEntries(rows.map(({ kind, cents }) => [kind, cents]))
}
