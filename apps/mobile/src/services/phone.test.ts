import NetInfo from '@react-native-community/netinfo'
import * as Linking from 'expo-linking'
import * as Location from 'expo-location'
import * as Video from 'expo-video'
import { AppState } from 'react-native'
import { forgetLink, linkSource } from '@/navigation/link-source'
import { locate } from './location'
import { takeFrame } from './media/video-facts'
import { watchNetwork } from './network'

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: () => Promise.resolve({ uri: 'file:///frame.jpg' }) }
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: () => Promise.resolve(image) }) },
  }
})
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }))

jest.useFakeTimers()

const mockOf = (method: (...args: never[]) => unknown) => jest.mocked(method)

test('only a tap may bring up the offer to turn location on', async () => {
  mockOf(Location.getForegroundPermissionsAsync).mockReturnValue({ granted: true })
  mockOf(Location.requestForegroundPermissionsAsync).mockReturnValue({ granted: true })
  const read = jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Off'))
  expect([await locate(), await locate({ ask: true })]).toEqual([null, null])
  expect(read.mock.calls.map(([asked]) => asked?.mayShowUserSettingsDialog)).toEqual([false, true])
})

test('the network is read again on a return to the foreground', () => {
  watchNetwork(jest.fn())
  const changeTo = jest.mocked(AppState.addEventListener).mock.lastCall?.[1]
  changeTo?.('background')
  expect(NetInfo.refresh).not.toHaveBeenCalled()
  changeTo?.('active')
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})

test('a frame is taken from a video that the player gets late', async () => {
  let frames: object[] = []
  mockOf(Video.createVideoPlayer).mockReturnValue({
    replaceAsync: () => void setTimeout(() => (frames = [{}]), 10),
    generateThumbnailsAsync: () => Promise.resolve(frames),
    release: jest.fn(),
  })
  const taken = takeFrame('file:///clip.mp4')
  await jest.runAllTimersAsync()
  expect(await taken).toBe('file:///frame.jpg')
})

test('a link that comes during Sign-in waits, until a sign-out', async () => {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'romp://rescue' })
  expect(await linkSource.getInitialURL()).toBe('romp://rescue')
  forgetLink()
  expect(await linkSource.getInitialURL()).toBeNull()
})

test('on iOS, what follows a modal waits for it to leave', () => {
  const { afterModalLeaves } = jest.requireActual<typeof import('./modal-turn')>('./modal-turn')
  const act = jest.fn()
  afterModalLeaves(act)
  expect(act).not.toHaveBeenCalled()
  jest.runAllTimers()
  expect(act).toHaveBeenCalledTimes(1)
})
