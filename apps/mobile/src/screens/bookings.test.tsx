import type { Booking, Provider, ProviderApplication } from '@romp/shared'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ApiError } from '@/services/api-error'
import { renderScreen, setOnline } from '../../test/render-screen'
import { aDog, idOf, listOf, NOW } from '../../test/samples'
import { BookingScreen } from './BookingScreen'
import { BookingStatusScreen } from './BookingStatusScreen'
import { ProviderEditorScreen } from './ProviderEditorScreen'

const pat = { id: idOf(2), displayName: 'Pat', avatarUrl: null }

const sitter: Provider = {
  userId: pat.id,
  user: pat,
  kind: 'sitter',
  services: ['walk'],
  rates: { walk: 4000 },
  packages: [],
  specialties: [],
  about: '',
  radiusKm: 10,
  verified: true,
  ratingAvg: 0,
  reviewCount: 0,
  timeZone: 'America/New_York',
}

const paid: Booking = {
  id: idOf(50),
  ownerId: idOf(1),
  providerId: pat.id,
  dogId: idOf(100),
  owner: null,
  provider: pat,
  dogName: 'Biscuit',
  notes: '',
  service: 'walk',
  start: '2027-03-02T15:00:00.000Z',
  end: '2027-03-02T16:00:00.000Z',
  timeZone: 'America/New_York',
  nights: null,
  sessions: null,
  slots: [],
  priority: false,
  state: 'paid',
  endedBy: null,
  dueAt: null,
  amountCents: 4000,
  feeCents: 600,
  funds: 'charged',
  paymentRef: 'ref',
  chargedCents: 4000,
  refundCents: 0,
  keptFeeCents: 600,
  providerCents: 3400,
  refundedAt: null,
  paidOutAt: null,
  dispute: null,
  review: null,
  actions: ['cancel'],
  cancelRefundCents: 4000,
  createdAt: NOW,
}

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }))

test('paying is refused offline, and a retry after a failure is the same request', async () => {
  const { server, opened } = await renderScreen(BookingScreen, {
    params: { userId: pat.id },
    answers: {
      getProvider: sitter,
      listMyDogs: listOf(aDog()),
      quoteBooking: {
        amountCents: 4000,
        feeCents: 600,
        providerCents: 3400,
        nights: null,
        isTaken: false,
        isSoon: false,
      },
      requestBooking: () => {
        throw new ApiError('unavailable', 'Your payment is slow to confirm')
      },
    },
  })
  await screen.findByText('$6.00')
  await setOnline(false)
  await press('Pay $40.00')
  await waitFor(() => expect(screen.getAllByText(/need a connection/)).toHaveLength(2))
  expect(server.callsTo('requestBooking')).toEqual([])

  await setOnline(true)
  await press('Pay $40.00')
  await screen.findByText('Your payment is slow to confirm')
  server.answer({ requestBooking: paid })
  await press('Pay $40.00')
  await waitFor(() => expect(opened).toMatchObject([{ name: 'BookingStatus' }]))
  const [first, second] = server.callsTo('requestBooking')
  expect(first).toMatchObject({
    body: {
      start: '2027-03-02T10:00',
      end: '2027-03-02T11:00',
      dogId: idOf(100),
      shownCents: 4000,
    },
  })
  expect(second?.body).toEqual(first?.body)
})

test('cancelling shows the refund as it is now, not as it was cached', async () => {
  const { server } = await renderScreen(BookingStatusScreen, {
    params: { bookingId: paid.id },
    answers: {
      getBooking: paid,
      cancelBooking: { ...paid, state: 'cancelled', endedBy: 'owner', actions: [] },
    },
  })
  await screen.findByText(/Tue, Mar 2, 10:00\sAM – 11:00\sAM/)
  server.answer({ getBooking: { ...paid, cancelRefundCents: 2000 } })
  await press('Cancel booking')
  await screen.findByText(/You get \$20.00 of \$40.00 back/)
  await press('Yes, cancel')
  await screen.findByText('You cancelled this booking.')
  expect(server.callsTo('cancelBooking')).toMatchObject([{ body: { shownRefundCents: 2000 } }])
})

test('the editor reads typed dollars to the cent, and shows a bad price beside its field', async () => {
  const saved: ProviderApplication = {
    ...sitter,
    verification: 'verified',
    rejectionReason: null,
    verificationChangedAt: NOW,
    documents: [],
    payoutAccountId: null,
  }
  const { server } = await renderScreen(ProviderEditorScreen, {
    answers: { getMyProvider: { profile: saved }, saveMyProvider: saved },
  })
  const price = await screen.findByLabelText('Walk: price per walk')
  fireEvent.changeText(price, '19.999')
  await press('Save')
  await screen.findByText(/Enter a price from/)
  fireEvent.changeText(price, '19.99')
  await press('Save')
  await screen.findByText('Profile saved')
  expect(server.callsTo('saveMyProvider')).toMatchObject([
    { body: { services: ['walk'], rates: { walk: 1999 }, packages: [], radiusKm: 10 } },
  ])
})
