import { SECOND, type EventOf, type ServerEvent } from '@romp/shared'
import { useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'
import { socket } from '@/services/socket'

/** A shorter gap is an ordinary reconnect, and not worth a banner. */
const UNREACHABLE_AFTER_MS = 6 * SECOND

export const useSocketStatus = () => useStore(socket.status)

/** True when the device has a network but the server has not answered for a while. */
export function useServerUnreachable() {
  const reconnecting = useSocketStatus() === 'reconnecting'
  const [overdue, setOverdue] = useState(false)
  useEffect(() => {
    if (!reconnecting) return
    const timer = setTimeout(() => setOverdue(true), UNREACHABLE_AFTER_MS)
    return () => {
      clearTimeout(timer)
      setOverdue(false)
    }
  }, [reconnecting])
  return overdue
}

export function useSocketEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: EventOf<Type>) => void,
) {
  const onEvent = useEffectEvent(listener)
  useEffect(() => socket.on(type, (event) => onEvent(event)), [type])
}
