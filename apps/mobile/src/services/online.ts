import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { watchNetwork } from './network'

onlineManager.setEventListener(watchNetwork)

/** Whether the device has a network. Whether the server answers is the socket's status. */
export const isOnline = () => onlineManager.isOnline()

export const onOnlineChange = (listener: (online: boolean) => void) =>
  onlineManager.subscribe(listener)

export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline)
