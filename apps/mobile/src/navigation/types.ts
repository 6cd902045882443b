import type { NavigatorScreenParams } from '@react-navigation/native'
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
import type { AccountParams } from './screens/account'
import type { BookingParams } from './screens/bookings'
import type { ChatParams } from './screens/chat'
import type { MapParams } from './screens/map'
import type { ParkParams } from './screens/parks'
import type { PlaceParams } from './screens/places'
import type { PostParams } from './screens/posts'
import type { RescueParams } from './screens/rescue'

export type TabParams = Record<'Home' | 'Map' | 'Services' | 'Inbox' | 'Profile', undefined>

export type FeatureParams = AccountParams &
  BookingParams &
  ChatParams &
  MapParams &
  ParkParams &
  PlaceParams &
  PostParams &
  RescueParams

export type RootParams = FeatureParams & { Tabs: NavigatorScreenParams<TabParams> | undefined }

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>

export type ScreenTable<Names extends keyof FeatureParams> = {
  [Name in Names]: {
    component: ComponentType<ScreenProps<Name>>
    title: string
    /** Its web address and deep link. Params that it does not name go in the query, as text. */
    path: string
    options?: NativeStackNavigationOptions
  }
}

export interface Tab {
  component: ComponentType
  /** False for a screen that draws to the top edge. */
  headerShown?: boolean
}
