import type { ExpoConfig } from 'expo/config'
import { version } from '../../package.json'
import brand from './assets/brand.json'

const environment: Record<string, string | undefined> = process.env

const STORE_SETTINGS = ['APP_ID', 'GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY']

// A build number marks a build for the stores, which would start without these and then not work.
if (environment.BUILD_NUMBER) {
  const lacking = STORE_SETTINGS.filter((name) => !environment[name])
  if (!environment.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
    lacking.push('an https:// address in EXPO_PUBLIC_SERVER_URL')
  }
  if (!/^[1-9]\d*$/.test(environment.BUILD_NUMBER)) lacking.push('a whole number in BUILD_NUMBER')
  if (lacking.length > 0) throw new Error(`A store build needs ${lacking.join(', ')}.`)
}

const {
  APP_ID = 'com.example.romp',
  BUILD_NUMBER = '1',
  EXPO_PUBLIC_SERVER_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
} = environment

const WEB_PATH = '/app'

/** Links to the web app open the phone app, which the systems allow only over HTTPS. */
const linkHost = EXPO_PUBLIC_SERVER_URL?.startsWith('https:')
  ? new URL(EXPO_PUBLIC_SERVER_URL).hostname
  : undefined

const config: ExpoConfig = {
  name: brand.name,
  slug: 'romp',
  scheme: 'romp',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: `${brand.name} looks on this network only when its server is there.`,
    },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Cached chats and unsent writes stay on the phone.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand.primary,
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: WEB_PATH },
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: WEB_PATH },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: brand.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: brand.darkPage },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${brand.name} uses your location to show the parks, vets and shops near you, only while it is open.`,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: `${brand.name} uploads only the photos and videos that you choose.`,
        cameraPermission: `${brand.name} uses the camera when you take a photo or video to share.`,
        microphonePermission: `${brand.name} records sound with the videos that you take.`,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand.primary }],
    // The app is in English, and mirroring it would move the map's pins off their places.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-video',
  ],
}

export default config
