import type { PlaceDetail } from '@romp/shared'
import { screen, userEvent } from '@testing-library/react-native'
import { ApiError } from '@/services/api-error'
import { renderScreen } from '../../test/render-screen'
import { NOW } from '../../test/samples'
import { PlaceDetailScreen } from './PlaceDetailScreen'

const office: [number, number][] = [[540, 1020]]

const VET: PlaceDetail = {
  id: 'osm:node:1',
  kind: 'vet',
  name: 'Avenue A Animal Hospital',
  address: '12 Avenue A',
  city: 'New York',
  state: 'NY',
  lat: 40.73,
  lng: -73.98,
  rating: 4.5,
  hoursJson: { text: 'Mo-Fr 09:00-17:00', week: [[], office, office, office, office, office, []] },
  timeZone: 'America/New_York',
  fenced: null,
  water: null,
  claimed: true,
  cachedAt: NOW,
  outline: null,
}

const show = (getPlace: PlaceDetail | (() => never)) =>
  renderScreen(PlaceDetailScreen, { params: { placeId: VET.id }, answers: { getPlace } })

test('a vet shows its address, rating and claimed mark, and its week folds away', async () => {
  await show(VET)
  expect(await screen.findByText('12 Avenue A, New York, NY')).toBeOnTheScreen()
  expect(screen.getByText('Rated 4.5 out of 5')).toBeOnTheScreen()
  expect(screen.getByText('Claimed')).toBeOnTheScreen()
  expect(screen.getByText(/^Open now · Closes (5|17):00/)).toBeOnTheScreen()
  await userEvent.press(screen.getByRole('button', { name: /Hours/, expanded: true }))
  expect(screen.queryByText('Monday')).toBeNull()
})

test("open now goes by the place's own clock", async () => {
  await show({ ...VET, timeZone: 'Europe/Moscow' })
  expect(await screen.findByText(/^Closed · Opens tomorrow 0?9:00/)).toBeOnTheScreen()
})

test('what is unknown is left out, and unreadable hours show as written', async () => {
  const hoursJson = { text: 'By appointment', week: null }
  await show({ ...VET, hoursJson, rating: null, claimed: false, water: false })
  expect(await screen.findByText('By appointment')).toBeOnTheScreen()
  expect(screen.getByText('No drinking water')).toBeOnTheScreen()
  expect(screen.queryByText(/Open now|Closed|Rated|Claimed|fenced/i)).toBeNull()
})

test('a place that is gone says so', async () => {
  await show(() => {
    throw new ApiError('not_found', 'This place could not be found')
  })
  expect(await screen.findByText('This place could not be found')).toBeOnTheScreen()
})
