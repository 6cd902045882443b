/** @jest-environment ./test/skia-environment.js */
import { area, COLUMN_WIDTH, type Heat, type Pin } from '@romp/shared'
import { Picture, Skia, type SkPicture } from '@shopify/react-native-skia'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import GoogleMap from 'react-native-maps'
import { HeatField } from '@/components/map/heat/field'
import { ApiError } from '@/services/api-error'
import { FakeWire } from '../../test/fake-wire'
import type { Answers } from '../../test/fake-server'
import { emit, renderScreen, setOnline } from '../../test/render-screen'
import { listOf } from '../../test/samples'
import { AddParkScreen } from './AddParkScreen'
import { MapScreen } from './MapScreen'

const HOME = { lat: 40.7265, lng: -73.9815 }

const aPin = (name: string, more: Partial<Pin> = {}): Pin => ({
  id: `test:${name}`,
  kind: 'park',
  name,
  address: '',
  fenced: null,
  water: null,
  hoursJson: null,
  timeZone: 'UTC',
  ...HOME,
  ...more,
})

const ELM = aPin('Elm', { fenced: true })
const OAK = aPin('Oak', { lat: HOME.lat + 0.008 })
const VET = aPin('Paws', { kind: 'vet', address: '1 Main St' })

const heatOf = ({ id, lat, lng }: Pin, count: number, version = 1): Heat => ({
  placeId: id,
  lat,
  lng,
  count,
  version,
})

async function openMap(answers: Answers = {}) {
  const rendered = await renderScreen(MapScreen, {
    answers: {
      listPlaces: listOf(),
      listSavedParks: listOf(),
      getPins: ({ query }) => ({
        pins: [ELM, OAK, VET].filter(
          (pin) => pin.kind === query.kind && (!query.fenced || pin.fenced),
        ),
        clusters: [],
        level: 14,
      }),
      ...answers,
    },
  })
  const watched = FakeWire.latest.sent.flatMap((frame) => area.safeParse(frame).data ?? [])
  await emit(
    { type: 'heat', ...heatOf(OAK, 3) },
    ...watched.map((each) => ({ ...each, type: 'area' as const, complete: true })),
  )
  await screen.findByLabelText('Elm, No check-ins')
  return rendered
}

const rows = () => screen.getAllByRole('button', { name: /\d (ft|mi)/ })

/** The opacity of what Skia draws in the middle of the map, from 0 to 255. */
function heatAtHome() {
  const picture: SkPicture = screen.UNSAFE_getByType(Picture).props.picture.get()
  const surface = Skia.Surface.Make(1, 1)
  const field = new HeatField({
    x: 0,
    y: 0,
    zoom: 13,
    width: COLUMN_WIDTH,
    height: Dimensions.get('window').height,
  })
  surface?.getCanvas().translate(-field.columns / 2, -field.rows / 2)
  surface?.getCanvas().drawPicture(picture)
  return surface?.makeImageSnapshot().readPixels()?.[3]
}

test('a push changes the pin, the row and the heat, and offline they say that they are old', async () => {
  await openMap()
  expect(screen.getByText('Location is off, so the map is centred on your home.')).toBeVisible()
  expect(screen.UNSAFE_getByType(GoogleMap).props.initialCamera.center.latitude).toBeCloseTo(
    HOME.lat,
  )
  expect(heatAtHome()).toBe(0)
  const oakAsDrawn = () => screen.getByLabelText('Oak, Moderate, 3 dogs').props.children
  const oakBefore = oakAsDrawn()

  await emit({ type: 'heat', ...heatOf(ELM, 5) })
  expect(await screen.findByLabelText('Elm, Busy, 5 dogs')).toBeVisible()
  expect(rows()[0]).toHaveAccessibleName(/^Elm.*Busy.*Filling up.*10 ft/)
  expect(screen.getByLabelText('5 dogs')).toBeVisible()
  expect(oakAsDrawn()).toBe(oakBefore)
  await waitFor(() => expect(heatAtHome()).toBeGreaterThan(150))

  await setOnline(false)
  expect(await screen.findByText('Offline · data may be stale')).toBeVisible()
  const closer = {
    latitude: HOME.lat,
    longitude: HOME.lng,
    latitudeDelta: 0.01,
    longitudeDelta: 0.005,
  }
  fireEvent(screen.UNSAFE_getByType(GoogleMap), 'regionChangeComplete', closer)
  expect(await screen.findByText('1 park in view')).toBeVisible()
  expect(screen.getByLabelText('Elm, Was busy, 5 dogs')).toBeVisible()
})

test('the list sorts and filters, and a tap on the map opens the pin under it', async () => {
  const saved = { favourite: true, alertWhenQuiet: false, alertOnFriend: false, place: OAK }
  const { opened } = await openMap({ listSavedParks: listOf(saved) })
  fireEvent.press(screen.getByRole('radio', { name: 'Busiest' }))
  expect(rows()).toHaveLength(2)
  expect(rows()[0]).toHaveAccessibleName(/^Oak/)
  expect(screen.getByLabelText('Oak, favourite, Moderate, 3 dogs')).toBeVisible()

  fireEvent.press(screen.getByRole('checkbox', { name: 'Favourites only' }))
  expect(screen.queryByLabelText(/^Elm/)).toBeNull()
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fenced' }))
  await screen.findByLabelText('Elm, No check-ins')
  expect(rows()).toHaveLength(1)

  const tap = (latitude: number) =>
    fireEvent.press(screen.UNSAFE_getByType(GoogleMap), {
      nativeEvent: { coordinate: { latitude, longitude: HOME.lng } },
    })
  tap(HOME.lat + 0.004)
  tap(HOME.lat + 0.001)
  fireEvent.press(screen.getByRole('radio', { name: 'Vets' }))
  fireEvent.press(await screen.findByText('1 Main St'))
  expect(opened).toMatchObject([
    { name: 'ParkDetail', params: { placeId: ELM.id } },
    { name: 'PlaceDetail', params: { placeId: VET.id } },
  ])
})

test('"Usually busy" says that it is not live, and where history is too thin', async () => {
  const hours = Array.from({ length: 24 }, (_, hour) => hour + 5.2)
  await openMap({ getUsualHeat: listOf({ placeId: ELM.id, ...HOME, hours }) })
  fireEvent.press(screen.getByRole('button', { name: 'Usually busy' }))
  const slide = (actionName: string) =>
    fireEvent(screen.getByLabelText('Hour'), 'accessibilityAction', { nativeEvent: { actionName } })
  for (let hour = 0; hour < 24; hour++) slide('decrement')
  slide('increment')

  expect(await screen.findByLabelText('Elm, Usually busy, about 6 dogs')).toBeVisible()
  expect(screen.getByLabelText('Oak, Too few visits to say')).toBeVisible()
  expect(screen.getByText(/^Not live/)).toBeVisible()
  fireEvent.press(screen.getByRole('button', { name: 'Back to live' }))
  expect(screen.getByLabelText('Oak, Moderate, 3 dogs')).toBeVisible()
})

test('adding a park sends where the map was left, and keeps the form when refused', async () => {
  const refusal = 'You have added as many parks as you can today.'
  const { server } = await renderScreen(AddParkScreen, {
    params: { at: '60,10' },
    answers: {
      addPark: () => {
        throw new ApiError('rate_limited', refusal)
      },
    },
  })
  fireEvent.press(screen.getByRole('button', { name: 'Add park' }))
  expect(await screen.findByText("Enter the park's name")).toBeVisible()

  fireEvent.changeText(screen.getByLabelText('Name'), 'Maple Green')
  const region = { latitude: 60.01, longitude: 10.02, latitudeDelta: 0.005, longitudeDelta: 0.02 }
  fireEvent(screen.UNSAFE_getByType(GoogleMap), 'regionChangeComplete', region)
  fireEvent.press(screen.getByRole('button', { name: 'Add park' }))

  expect(await screen.findByText(refusal)).toBeVisible()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maple Green')
  expect(server.callsTo('addPark')[0]?.body).toMatchObject({
    lat: expect.closeTo(60.01, 4),
    lng: expect.closeTo(10.02, 4),
    fenced: null,
  })
})
