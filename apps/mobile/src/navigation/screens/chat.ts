import type { ScreenTable, Tab } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type ChatParams = {
  Chat: { threadId: string }
}

export const chatScreens: ScreenTable<keyof ChatParams> = {
  Chat: { component: UnbuiltScreen, title: 'Chat', path: 'chat/:threadId' },
}

export const inboxTab: Tab = { component: UnbuiltScreen }
