import { usePages } from './route'

export const useNotifications = () => usePages('listNotifications', {}, { persist: true })
