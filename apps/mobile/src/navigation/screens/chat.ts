import { ChatScreen } from '@/screens/ChatScreen'
import { InboxScreen } from '@/screens/InboxScreen'
import type { ScreenTable, Tab } from '../types'

export type ChatParams = {
  Chat: { threadId: string }
}

export const chatScreens: ScreenTable<keyof ChatParams> = {
  Chat: { component: ChatScreen, title: 'Chat', path: 'chat/:threadId' },
}

export const inboxTab: Tab = { component: InboxScreen }
