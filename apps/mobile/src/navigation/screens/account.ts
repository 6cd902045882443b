import type { ScreenTable, Tab } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type AccountParams = {
  DogProfile: { dogId: string }
  UserProfile: { userId: string }
  DogForm: { dogId?: string } | undefined
  Search: undefined
  Notifications: undefined
  Settings: undefined
}

export const accountScreens: ScreenTable<keyof AccountParams> = {
  DogProfile: { component: UnbuiltScreen, title: 'Dog', path: 'dogs/:dogId' },
  UserProfile: { component: UnbuiltScreen, title: 'Profile', path: 'people/:userId' },
  DogForm: { component: UnbuiltScreen, title: 'Add a dog', path: 'dog-form' },
  Search: { component: UnbuiltScreen, title: 'Search', path: 'search' },
  Notifications: { component: UnbuiltScreen, title: 'Notifications', path: 'notifications' },
  Settings: { component: UnbuiltScreen, title: 'Settings', path: 'settings' },
}

export const profileTab: Tab = { component: UnbuiltScreen }
