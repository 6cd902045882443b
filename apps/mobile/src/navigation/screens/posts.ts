import { ComposeScreen } from '@/screens/ComposeScreen'
import { HomeScreen } from '@/screens/HomeScreen'
import { PostDetailScreen } from '@/screens/PostDetailScreen'
import type { ScreenTable, Tab } from '../types'

export type PostParams = {
  /** `draftId` names a post that failed, to edit and send again. */
  Compose: { placeId?: string; dogId?: string; draftId?: string } | undefined
  PostDetail: { postId: string }
}

export const postScreens: ScreenTable<keyof PostParams> = {
  Compose: { component: ComposeScreen, title: 'Post a visit', path: 'compose' },
  PostDetail: { component: PostDetailScreen, title: 'Post', path: 'posts/:postId' },
}

export const homeTab: Tab = { component: HomeScreen }
