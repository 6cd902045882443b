import { useKnownThreads } from './api/threads'

export const useUnreadCount = () =>
  useKnownThreads().reduce((sum, { unreadCount }) => sum + unreadCount, 0)
