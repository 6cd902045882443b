import type { FollowTarget } from '@romp/shared'
import { BlockedScreen } from '@/screens/BlockedScreen'
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen'
import { DogFormScreen } from '@/screens/DogFormScreen'
import { DogProfileScreen } from '@/screens/DogProfileScreen'
import { EditProfileScreen } from '@/screens/EditProfileScreen'
import { FollowersScreen } from '@/screens/FollowersScreen'
import { NotificationsScreen } from '@/screens/NotificationsScreen'
import { ProfileScreen } from '@/screens/ProfileScreen'
import { SearchScreen } from '@/screens/SearchScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { UserProfileScreen } from '@/screens/UserProfileScreen'
import type { ScreenTable, Tab } from '../types'

export type AccountParams = {
  DogProfile: { dogId: string }
  UserProfile: { userId: string }
  Followers: FollowTarget
  DogForm: { dogId?: string } | undefined
  Search: undefined
  Notifications: undefined
  Settings: undefined
  EditProfile: undefined
  ChangePassword: undefined
  Blocked: undefined
}

export const accountScreens: ScreenTable<keyof AccountParams> = {
  DogProfile: { component: DogProfileScreen, title: 'Dog', path: 'dogs/:dogId' },
  UserProfile: { component: UserProfileScreen, title: 'Profile', path: 'people/:userId' },
  Followers: {
    component: FollowersScreen,
    title: 'Followers',
    path: 'followers/:targetType/:targetId',
  },
  DogForm: { component: DogFormScreen, title: 'Add a dog', path: 'dog-form' },
  Search: { component: SearchScreen, title: 'Search', path: 'search' },
  Notifications: { component: NotificationsScreen, title: 'Notifications', path: 'notifications' },
  Settings: { component: SettingsScreen, title: 'Settings', path: 'settings' },
  EditProfile: { component: EditProfileScreen, title: 'Name and photo', path: 'settings/profile' },
  ChangePassword: {
    component: ChangePasswordScreen,
    title: 'Change password',
    path: 'settings/password',
  },
  Blocked: { component: BlockedScreen, title: 'Blocked people', path: 'settings/blocked' },
}

export const profileTab: Tab = { component: ProfileScreen }
