/* Stand-ins for the native halves of libraries. Each is built only if a test imports it. */
import type { ViewProps } from 'react-native'
import { FakeWire } from './fake-wire'

Object.assign(globalThis, { WebSocket: FakeWire })

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/lib/module/mock'),
)
jest.mock('react-native-reanimated', () => {
  const { useState } = jest.requireActual<typeof import('react')>('react')
  const mock = jest.requireActual<Record<'useSharedValue', (start: unknown) => object>>(
    'react-native-reanimated/mock',
  )
  const { useSharedValue: makeValue } = mock
  return {
    ...mock,
    useReducedMotion: () => false,
    // The library's mock makes a new value at every render.
    useSharedValue: (start: unknown) => useState(() => makeValue(start))[0],
  }
})
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
)

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  }
})

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>()
  return {
    getItemAsync: (key: string) => Promise.resolve(keychain.get(key) ?? null),
    setItemAsync: (key: string, value: string) => Promise.resolve(void keychain.set(key, value)),
    deleteItemAsync: (key: string) => Promise.resolve(void keychain.delete(key)),
  }
})

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}))

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `romp://${path.replace(/^\//, '')}`,
  getInitialURL: jest.fn(() => Promise.resolve(null)),
  addEventListener: jest.fn(),
  openURL: jest.fn(() => Promise.resolve(true)),
  openSettings: jest.fn(() => Promise.resolve()),
}))

jest.mock('expo-location', () => {
  const refused = () => Promise.resolve({ granted: false, status: 'denied' })
  return {
    Accuracy: { Balanced: 3 },
    PermissionStatus: { DENIED: 'denied' },
    getForegroundPermissionsAsync: jest.fn(refused),
    requestForegroundPermissionsAsync: jest.fn(refused),
    getCurrentPositionAsync: jest.fn(),
  }
})

jest.mock('expo-notifications', () => {
  const answering = (answer?: unknown) => jest.fn(() => Promise.resolve(answer))
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: answering(),
    getPermissionsAsync: answering({ granted: true }),
    requestPermissionsAsync: answering({ granted: true }),
    getDevicePushTokenAsync: answering({ data: 'device-token' }),
    scheduleNotificationAsync: answering(),
    dismissAllNotificationsAsync: answering(),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  }
})

jest.mock('expo-video', () => {
  const createVideoPlayer = () => ({
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    generateThumbnailsAsync: jest.fn(() => Promise.resolve([])),
  })
  return { createVideoPlayer, useVideoPlayer: createVideoPlayer, VideoView: 'VideoView' }
})

jest.mock('react-native-maps', () => {
  const React = jest.requireActual<typeof import('react')>('react')
  class MapView extends React.Component<ViewProps> {
    animateCamera = jest.fn()
    animateToRegion = jest.fn()
    setCamera = jest.fn()
    override render = () => React.createElement('MapView', this.props)
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    PROVIDER_GOOGLE: 'google',
  }
})

// No modal is presented here, so there is none to wait for.
jest.mock('@/services/modal-turn', () => ({ afterModalLeaves: (act: () => void) => act() }))

// Skia draws for real in a test file that begins with `@jest-environment ./test/skia-environment.js`.
require('@shopify/react-native-skia/jestSetup.js')

jest.mock('@react-native-community/datetimepicker', () => {
  const React = jest.requireActual<typeof import('react')>('react')
  return (props: object) =>
    React.createElement('DateTimePicker', { ...props, testID: 'date-time-picker' })
})
