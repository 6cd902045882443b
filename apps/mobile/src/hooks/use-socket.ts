import type { EventOf, ServerEvent } from '@romp/shared'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import { socket } from '@/services/socket'

export const useSocketStatus = () => useStore(socket.status)

export function useSocketEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: EventOf<Type>) => void,
) {
  const onEvent = useEffectEvent(listener)
  useEffect(() => socket.on(type, (event) => onEvent(event)), [type])
}
