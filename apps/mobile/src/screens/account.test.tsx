import { routes, type Notification } from '@romp/shared'
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import * as Location from 'expo-location'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { NotificationEffects } from '@/components/notifications/NotificationEffects'
import { ApiError } from '@/services/api-error'
import { suppressBanners } from '@/services/push'
import { emit, renderScreen, setOnline } from '../../test/render-screen'
import { aDog, anAccount, idOf, listOf, NOW } from '../../test/samples'
import { DogFormScreen } from './DogFormScreen'
import { OnboardingScreen } from './OnboardingScreen'
import { SettingsScreen } from './SettingsScreen'
import { SignInScreen } from './SignInScreen'
import { UserProfileScreen } from './UserProfileScreen'

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }))
const fill = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text)

test('a refusal from the server is shown beside its field, and what was typed stays', async () => {
  const { server } = await renderScreen(SignInScreen, {
    answers: {
      signUp: () => {
        throw new ApiError('conflict', 'Taken', {
          fields: { email: 'This address has an account' },
        })
      },
    },
  })
  await userEvent.press(screen.getByRole('button', { name: /Create an account/ }))
  await userEvent.paste(screen.getByLabelText('E-mail'), ' Sam@Example.com ')
  await userEvent.paste(screen.getByLabelText('Password'), 'short')
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }))
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen()
  expect(server.callsTo('signUp')).toEqual([])

  await userEvent.paste(screen.getByLabelText('Password'), 'a long walk')
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }))
  expect(await screen.findByText('This address has an account')).toBeOnTheScreen()
  expect(server.callsTo('signUp')[0]?.body).toEqual({
    email: 'sam@example.com',
    password: 'a long walk',
  })
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long walk')
})

test('onboarding takes home from the device, and ends without a dog', async () => {
  jest
    .mocked(Location.requestForegroundPermissionsAsync as () => unknown)
    .mockReturnValueOnce({ granted: true })
  jest
    .mocked(Location.getCurrentPositionAsync as () => unknown)
    .mockReturnValueOnce({ coords: { latitude: 60, longitude: 11 } })
  const { server } = await renderScreen(OnboardingScreen, {
    me: { displayName: '', homeLat: null, homeLng: null },
    answers: {
      listCities: listOf({
        name: 'Oslo',
        state: 'Oslo',
        country: 'Norway',
        label: 'Oslo, Norway',
        lat: 59.9,
        lng: 10.7,
      }),
      updateMe: anAccount(),
    },
  })
  fill('Your name', 'Sam')
  await press('Continue')
  expect(await screen.findByText(/Choose your home/)).toBeOnTheScreen()
  await press('Use my location')
  await screen.findByText('Near Oslo, Norway')
  await press('Continue')
  await press('Skip for now')

  const body = { displayName: 'Sam', homeLat: 60, homeLng: 11, homeName: 'Near Oslo, Norway' }
  await waitFor(() => expect(server.callsTo('updateMe')).toMatchObject([{ body }]))
})

test("a dog's birth date comes from the phone's picker, and a repeated save adds one dog", async () => {
  const addDog = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('network', ''))
    .mockResolvedValue(aDog())
  const { server, wentBack } = await renderScreen(DogFormScreen, { answers: { addDog } })
  fill("Dog's name", 'Biscuit')
  fill('Breed', 'Beagle')
  await press(/Birth date/)
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, new Date(2024, 4, 9))
  if (Platform.OS === 'ios') await press('Done')
  await press('Add dog')
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen()
  await press('Add dog')

  await waitFor(() => expect(wentBack()).toBe(true))
  const [first, second] = server.callsTo('addDog').map(({ body }) => routes.addDog.body.parse(body))
  expect(first).toMatchObject({ birthDate: '2024-05-09', clientId: expect.any(String) as string })
  expect(second).toEqual(first)
})

test('a follow shows at once offline, and is undone if the server then refuses it', async () => {
  const kim = {
    id: idOf(2),
    displayName: 'Kim',
    avatarUrl: null,
    followerCount: 3,
    isFollowed: false,
    isFriend: false,
    isSample: false,
    founderNo: null,
    charter: false,
    providerKind: null,
    dogs: [],
  }
  await renderScreen(UserProfileScreen, {
    params: { userId: kim.id },
    answers: {
      getUser: kim,
      follow: () => Promise.reject(new ApiError('not_found', 'Kim has left')),
    },
  })
  await screen.findByText('3 followers')
  setOnline(false)
  await press('Follow')
  expect(screen.getByText('4 followers')).toBeOnTheScreen()
  setOnline(true)
  expect(await screen.findByText('Kim has left')).toBeOnTheScreen()
  expect(screen.getByText('3 followers')).toBeOnTheScreen()
})

test('switches turned offline go up together', async () => {
  const { server } = await renderScreen(SettingsScreen, {
    answers: { updateMe: anAccount({ mutedKinds: ['message', 'booking'] }) },
  })
  setOnline(false)
  await press('Messages', 'switch')
  await press('Bookings', 'switch')
  expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen()
  setOnline(true)
  await waitFor(() => expect(screen.queryByText(/Not saved yet/)).toBeNull())
  expect(server.callsTo('updateMe')).toMatchObject([
    { body: { mutedKinds: ['message', 'booking'] } },
  ])
})

test("a notification is the system's banner unless suppressed, and a tap opens its target", async () => {
  const alert: Notification = {
    id: idOf(5),
    kind: 'lost_dog',
    title: 'Lost dog',
    body: 'A beagle',
    read: false,
    createdAt: NOW,
    reportId: idOf(6),
  }
  const { opened } = await renderScreen(NotificationEffects)
  const stop = suppressBanners(({ kind }) => kind === 'message')
  emit(
    { type: 'notification', notification: { ...alert, id: idOf(4), kind: 'message' } },
    { type: 'notification', notification: alert },
  )
  stop()
  const { calls } = jest.mocked(Notifications.scheduleNotificationAsync).mock
  await waitFor(() =>
    expect(calls).toMatchObject([[{ content: { title: 'Lost dog', data: alert } }]]),
  )

  const [onTap] =
    jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall ?? []
  act(() =>
    onTap?.({ notification: { request: calls[0]?.[0] } } as Notifications.NotificationResponse),
  )
  expect(opened).toMatchObject([{ name: 'LostReport', params: { reportId: idOf(6) } }])
})
