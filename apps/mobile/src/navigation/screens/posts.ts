import type { ScreenTable, Tab } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type PostParams = {
  Compose: { placeId?: string } | undefined
  PostDetail: { postId: string }
}

export const postScreens: ScreenTable<keyof PostParams> = {
  Compose: { component: UnbuiltScreen, title: 'Post a visit', path: 'compose' },
  PostDetail: { component: UnbuiltScreen, title: 'Post', path: 'posts/:postId' },
}

export const homeTab: Tab = { component: UnbuiltScreen }
