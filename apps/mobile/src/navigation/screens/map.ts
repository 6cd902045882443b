import type { ScreenTable, Tab } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type MapParams = {
  AddPark: undefined
}

export const mapScreens: ScreenTable<keyof MapParams> = {
  AddPark: { component: UnbuiltScreen, title: 'Add a park', path: 'add-park' },
}

export const mapTab: Tab = { component: UnbuiltScreen }
