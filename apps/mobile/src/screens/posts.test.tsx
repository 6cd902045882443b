import { MAX_PHOTO_BYTES, MINUTE, type Answer, type MediaItem, type Post } from '@romp/shared'
import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker'
import { postWrites } from '@/hooks/api/posts'
import { ApiError } from '@/services/api-error'
import { deviceFiles } from '@/services/media/device-files'
import { pickFiles } from '@/services/media/pick'
import { renderScreen, setOnline } from '../../test/render-screen'
import { aDog, idOf, listOf, NOW } from '../../test/samples'
import { ComposeScreen } from './ComposeScreen'
import { HomeScreen } from './HomeScreen'
import { PostDetailScreen } from './PostDetailScreen'

jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock('@/components/map/NearbyParks', () => ({ NearbyParks: () => null }))

const press = async (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }))

const photo: MediaItem = {
  url: '/media/a.jpg',
  thumbUrl: null,
  type: 'photo',
  bytes: 9,
  durationS: null,
  width: 4,
  height: 3,
}

const aPost = (more: Partial<Post> = {}): Post => ({
  id: idOf(200),
  authorId: idOf(2),
  author: { id: idOf(2), displayName: 'Ada', avatarUrl: null },
  dogId: null,
  dog: null,
  placeId: null,
  place: null,
  visitStatus: null,
  audience: null,
  caption: 'A good walk',
  media: [photo],
  likeCount: 0,
  commentCount: 0,
  liked: false,
  edited: false,
  createdAt: NOW,
  day: null,
  ...more,
})

const park: Answer<'listPlaces'>['items'][number] = {
  id: 'test:cedar',
  name: 'Cedar Run',
  kind: 'park',
  address: '',
  city: 'New York',
  state: 'NY',
  lat: 40.7,
  lng: -74,
  rating: null,
  hoursJson: null,
  timeZone: 'America/New_York',
  fenced: null,
  water: null,
  claimed: false,
  cachedAt: NOW,
  distanceM: 300,
}

describe('Home', () => {
  const nine = listOf(
    ...Array.from({ length: 9 }, (_, n) => aPost({ id: idOf(200 + n), media: [] })),
  )

  test.each([
    [false, 1],
    [true, 0],
  ])('with premium %s, nine posts bring %i ads', async (isPremium, ads) => {
    await renderScreen(HomeScreen, {
      me: { isPremium },
      answers: { getFeed: nine, listStories: listOf() },
    })
    await waitFor(() => expect(screen.getAllByTestId('post-card')).toHaveLength(9))
    expect(screen.queryAllByTestId('ad-card')).toHaveLength(ads)
  })

  test('a refused post keeps its draft, and a late "Here now" is explained on Retry', async () => {
    const addPost = () => Promise.reject(new ApiError('conflict', 'Not today'))
    const { server } = await renderScreen(HomeScreen, {
      answers: { getFeed: listOf(), listStories: listOf(), addPost },
    })
    await screen.findByText('Follow dogs or post a visit')
    const draft = { caption: 'Mud!', media: [], park, placeId: park.id, dogId: idOf(100) }
    await act(() => Promise.resolve(postWrites.add({ ...draft, visitStatus: 'here_now' })))
    await screen.findByText('Not sent. Not today')
    expect(screen.getByText('Mud!')).toBeOnTheScreen()

    server.answer({ addPost: aPost({ visitStatus: 'was_here' }) })
    await press('Retry')
    await screen.findByText(/went up as “Was here”/)
    const [first, second] = server.callsTo('addPost')
    expect(second?.body).toEqual(first?.body)
  })
})

describe('Compose', () => {
  test('with two dogs it chooses neither, and asks before it says where anyone is', async () => {
    const dogs = listOf(aDog(), aDog({ id: idOf(101), name: 'Pip' }))
    const { server } = await renderScreen(ComposeScreen, {
      answers: { listMyDogs: dogs, listPlaces: listOf(park), addPost: aPost() },
    })
    await screen.findByRole('radio', { name: /Cedar Run/, checked: true })
    await press('Post')
    await screen.findByText('Choose who can see the park')
    await press('Here now', 'radio')
    await press(/Friends/, 'radio')
    await press('Post')
    await screen.findAllByText('Choose a dog to check in')
    await press('Pip', 'radio')
    await press('Post')
    await waitFor(() => expect(server.callsTo('addPost')).toHaveLength(1))
    expect(server.callsTo('addPost')[0]?.body).toMatchObject({
      dogId: idOf(101),
      placeId: park.id,
      visitStatus: 'here_now',
      audience: 'friends',
    })
  })

  test("the picker leaves out what is too large or too long, by the phone's own units", async () => {
    const asset = (uri: string, more: Partial<ImagePickerAsset>) => ({
      uri,
      width: 4,
      height: 3,
      ...more,
    })
    const assets = [
      asset('file:///long.mov', { type: 'video', duration: 1.5 * MINUTE }),
      asset('file:///large.jpg', { type: 'image' }),
      asset('file:///short.mov', { type: 'video', duration: MINUTE }),
    ]
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
    jest.spyOn(deviceFiles, 'sizeOf').mockResolvedValue(MAX_PHOTO_BYTES + 1)
    expect(await pickFiles('library', { types: ['photo', 'video'], limit: 10 })).toMatchObject({
      files: [{ uri: 'file:///short.mov' }],
      fault: 'This video is 90 seconds long. The limit is 60 seconds.',
    })
  })
})

describe('Post detail', () => {
  const post = aPost()
  const open = () =>
    renderScreen(PostDetailScreen, {
      params: { postId: post.id },
      answers: {
        getPost: post,
        listComments: listOf(),
        likePost: aPost({ liked: true, likeCount: 1 }),
      },
    })

  test('likes made offline show at once, and only the last is sent', async () => {
    const { server } = await open()
    const like = await screen.findByRole('checkbox')
    setOnline(false)
    for (let presses = 0; presses < 3; presses++) await userEvent.press(like)
    expect(screen.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked()
    setOnline(true)
    await waitFor(() => expect(server.callsTo('likePost')).toHaveLength(1))
    expect(server.callsTo('unlikePost')).toEqual([])
    expect(await screen.findByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked()
  })

  test("another's post can be reported, and not edited", async () => {
    await open()
    await press('Post options')
    expect(screen.getByRole('button', { name: 'Report post' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull()
  })
})
