import { useFocusEffect } from '@react-navigation/native'
import type { Area } from '@romp/shared'
import { useCallback } from 'react'
import { useHeatFreshness, watchArea } from '@/services/live-area'

/** Keeps the heat store live for an area while this screen is in focus. */
export function useLiveArea(area: Area | null) {
  const { west, south, east, north } = area ?? {}
  useFocusEffect(
    useCallback(() => {
      if (west === undefined || south === undefined) return undefined
      if (east === undefined || north === undefined) return undefined
      return watchArea({ west, south, east, north })
    }, [west, south, east, north]),
  )
  return useHeatFreshness()
}
