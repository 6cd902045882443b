import { HOUR, MINUTE, type PlaceDetail, type RosterEntry } from '@romp/shared'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { FakeWire } from '../../test/fake-wire'
import { emit, renderScreen, setOnline } from '../../test/render-screen'
import { aDog, idOf, listOf, NOW } from '../../test/samples'
import { ParkDetailScreen } from './ParkDetailScreen'

const placeId = 'test:elm'
const park: PlaceDetail = {
  id: placeId,
  kind: 'park',
  name: 'Elm Street Dog Run',
  address: '',
  city: 'New York',
  state: 'NY',
  lat: 40.7265,
  lng: -73.9815,
  rating: null,
  hoursJson: null,
  timeZone: 'America/New_York',
  fenced: null,
  water: null,
  claimed: false,
  cachedAt: NOW,
  outline: null,
}

const after = (ms: number) => new Date(Date.parse(NOW) + ms).toISOString()

const entry = (n: number, name: string, more: Partial<RosterEntry> = {}): RosterEntry => ({
  checkInId: idOf(200 + n),
  dog: aDog({ id: idOf(300 + n), ownerId: idOf(400 + n), name, temperament: 'needs_space' }),
  owner: { id: idOf(400 + n), displayName: `Owner ${n}`, avatarUrl: null },
  isFriend: false,
  arrivedAt: after(-n * 10 * MINUTE),
  startedAt: after(-n * 10 * MINUTE),
  endsAt: after(HOUR),
  ...more,
})

const openPark = () =>
  renderScreen(ParkDetailScreen, {
    params: { placeId },
    me: { audience: 'friends' },
    answers: {
      getPlace: park,
      getParkPosts: { visits: [], plans: [] },
      getUsualWeek: { timeZone: park.timeZone, days: null },
      listPastVisits: listOf(),
      listSavedParks: listOf(),
      listMyCheckIns: listOf(),
      listMyDogs: listOf(aDog()),
      checkIn: listOf(),
    },
  })

const watches = () =>
  FakeWire.latest.sent.filter((frame) => JSON.stringify(frame).includes('"watch"'))

it('lists friends first, and only counts the hidden dogs', async () => {
  await openPark()
  const items = [entry(1, 'Rex'), entry(2, 'Fig', { isFriend: true })]
  emit({ type: 'roster', placeId, version: 4, count: 4, items })

  expect(await screen.findByText('4 dogs, 2 need space')).toBeOnTheScreen()
  expect(screen.getByText('+2 others')).toBeOnTheScreen()
  const [first, second] = screen.getAllByTestId('roster-row')
  expect(first).toHaveTextContent(/Fig.*Friend.*Here about 20 min/)
  expect(second).toHaveTextContent(/Rex/)
  expect(await screen.findByText(/Too few visits to say/)).toBeOnTheScreen()
})

it("takes a dog off at its deadline on the server's clock, with no event", async () => {
  await openPark()
  const items = [entry(1, 'Rex', { endsAt: after(10 * MINUTE) }), entry(2, 'Fig')]
  emit({ type: 'roster', placeId, version: 2, count: 2, items })
  await screen.findByText('Rex')

  emit({ type: 'tick', serverTime: after(10 * MINUTE) })
  await screen.findByText('1 dog, 1 needs space')
  await waitFor(() => expect(screen.queryByText('Rex', { includeHiddenElements: true })).toBeNull())
})

it('asks for a fresh snapshot when a version is missing', async () => {
  await openPark()
  emit({ type: 'roster', placeId, version: 1, count: 0, items: [] })
  await screen.findByText('No check-ins right now')
  const before = watches().length
  emit({ type: 'heat', placeId, version: 3, count: 2, lat: 0, lng: 0, watched: true })
  await waitFor(() => expect(watches()).toHaveLength(before + 1))
})

it('sends a check-in that waited offline with the audience chosen last', async () => {
  const { server } = await openPark()
  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }))
  const confirm = await screen.findByRole('button', { name: 'Check in Biscuit' })
  setOnline(false)
  fireEvent.press(confirm)
  fireEvent.press(await screen.findByText(/Waiting for a signal · Friends/))
  fireEvent.press(await screen.findByRole('radio', { name: /Anonymous/ }))
  expect(server.callsTo('checkIn')).toEqual([])

  setOnline(true)
  await waitFor(() =>
    expect(server.callsTo('checkIn')).toMatchObject([{ body: { placeId, audience: 'anonymous' } }]),
  )
})
