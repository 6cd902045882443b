import { AddParkScreen } from '@/screens/AddParkScreen'
import { MapScreen } from '@/screens/MapScreen'
import type { ScreenTable, Tab } from '../types'

export type MapParams = {
  /** `at` is where the pin starts, as `lat,lng`. */
  AddPark: { at?: string } | undefined
}

export const mapScreens: ScreenTable<keyof MapParams> = {
  AddPark: { component: AddParkScreen, title: 'Add a park', path: 'add-park' },
}

export const mapTab: Tab = { component: MapScreen, headerShown: false }
